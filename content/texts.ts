/** The shape of one language's long texts, by type of entry and key. docs/writing.md describes the files. */

export const TOPIC_GROUPS = [
    'love',
    'family',
    'home',
    'work',
    'money',
    'study',
    'travel',
    'society',
    'creation',
    'inner',
] as const;
export type TopicGroup = (typeof TOPIC_GROUPS)[number];

interface Portrait {
    keywords: string[];
    line: string;
    body: string;
}

interface Article {
    title: string;
    body: string;
}

export interface Texts {
    sign: Record<string, Portrait>;
    house: Record<string, Portrait>;
    houseSystem: Record<string, Article>;
    aspect: Record<string, Article>;
    term: Record<string, Article>;
    midpoint: Record<string, string>;
    picture: Record<string, string>;
    inSign: Record<string, string>;
    inHouse: Record<string, string>;
    /** Each topic's name. */
    topic: Record<string, string>;
    topicFormulas: Record<string, { group: TopicGroup; formulas: string[] }>;
}
