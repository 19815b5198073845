/** What the answers add up to: the items to see again, and the mastery of each point. */
import { addDays } from '@/astronomy/calendar';
import { POINTS, type PointKey } from '@/hamburg/points';
import type { ReviewCard } from '@/records/learning';
import { itemFromKey, pointsOfKey, type Item } from './quiz';

/** The wait in each box. A miss goes to the first, and an item that is right when due moves on, until it leaves. */
const INTERVALS_DAYS = [0, 1, 3, 7, 16, 35];
const LEARNT_BOX = INTERVALS_DAYS.length;
/** Fewer right answers than this do not make full mastery. */
const ANSWERS_FOR_MASTERY = 5;

type CardState = Omit<ReviewCard, 'itemKey' | 'updatedAt'>;

/** An item that was never missed is only counted: it starts as learnt. */
export function afterAnswer(card: CardState | undefined, right: boolean, today: string): CardState {
    const { box = LEARNT_BOX, dueDate = today, rightCount = 0, wrongCount = 0 } = card ?? {};
    if (!right) return { box: 0, dueDate: today, rightCount, wrongCount: wrongCount + 1 };
    const counts = { rightCount: rightCount + 1, wrongCount };
    if (box >= LEARNT_BOX || dueDate > today) return { box, dueDate, ...counts };
    return { box: box + 1, dueDate: addDays(today, INTERVALS_DAYS[box + 1] ?? 0), ...counts };
}

export interface Revision {
    item: Item;
    dueDate: string;
}

/** The missed items that are not learnt yet, the soonest first. */
export function revisionsOf(cards: readonly ReviewCard[]): Revision[] {
    return cards
        .flatMap(({ itemKey, box, dueDate }) => {
            const item = box < LEARNT_BOX && itemFromKey(itemKey);
            return item ? [{ item, dueDate }] : [];
        })
        .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
}

export function dueItems(revisions: readonly Revision[], today: string): Item[] {
    return revisions.filter(({ dueDate }) => dueDate <= today).map(({ item }) => item);
}

export interface Mastery {
    rightCount: number;
    askedCount: number;
}

export function masteryShare({ rightCount, askedCount }: Mastery): number {
    return rightCount / Math.max(askedCount, ANSWERS_FOR_MASTERY);
}

/** An answer counts for every point of its subject. */
export function masteryByPoint(cards: readonly ReviewCard[]): Record<PointKey, Mastery> {
    const mastery = Object.fromEntries(POINTS.map((key) => [key, { rightCount: 0, askedCount: 0 }]));
    for (const { itemKey, rightCount, wrongCount } of cards) {
        for (const key of pointsOfKey(itemKey)) {
            mastery[key].rightCount += rightCount;
            mastery[key].askedCount += rightCount + wrongCount;
        }
    }
    return mastery as Record<PointKey, Mastery>;
}
