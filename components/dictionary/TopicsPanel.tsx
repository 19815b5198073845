/** A chart's Topics sub-tab: the list of topics, or the one that was chosen from it. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { Choice, Column, EmptyState, List, ResultRow, SearchField } from '@/components/ui';
import type { Dictionary, Topic } from '@/content/dictionary';
import { TOPIC_GROUPS, type TopicGroup } from '@/content/texts';
import { readQuery } from './query';
import { topicsIn } from './related';
import { searchTopics } from './search';
import { isOccupied, readTopicFormula } from './topic-reading';
import { TopicGroupChoice } from './TopicGroupChoice';
import { TopicInChart } from './TopicInChart';
import { WithDictionary } from './WithDictionary';

export function TopicsPanel(): ReactNode {
    return <WithDictionary>{(dictionary) => <Topics dictionary={dictionary} />}</WithDictionary>;
}

function Topics({ dictionary }: { dictionary: Dictionary }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { rings } = useWorkspace();
    const { topic = '' } = useLocalSearchParams<{ topic?: string }>();
    const [text, setText] = useState('');
    const [group, setGroup] = useState<TopicGroup>(TOPIC_GROUPS[0]);
    const [chosenRing, setRing] = useState<string>();
    const sought = useDeferredValue(text.trim());
    const ring = (rings.find(({ id }) => id === chosenRing) ?? rings[0]).id;
    const keys = sought
        ? searchTopics(dictionary, readQuery(sought))
        : topicsIn(dictionary, group).map(({ key }) => key);
    const choose = (key?: string): void => router.setParams({ topic: key });
    return (
        <Column gap="sm">
            {rings.length > 1 && (
                <Choice
                    label={t('dictionary.topics.ring')}
                    options={rings.map(({ id, label = id }) => ({ value: id, label }))}
                    value={ring}
                    onChange={setRing}
                    scroll
                />
            )}
            {dictionary.has({ type: 'topic', key: topic }) ? (
                <TopicInChart topic={dictionary.topic(topic)} ring={ring} onClose={() => choose()} />
            ) : (
                <List
                    header={
                        <>
                            <SearchField
                                label={t('dictionary.topics.search')}
                                placeholder={t('dictionary.topics.search')}
                                value={text}
                                onChangeText={setText}
                            />
                            {!sought && <TopicGroupChoice value={group} onChange={setGroup} />}
                        </>
                    }
                    data={keys}
                    keyExtractor={String}
                    renderItem={({ item }) => (
                        <TopicRow topic={dictionary.topic(item)} ring={ring} onPress={() => choose(item)} />
                    )}
                    ListEmptyComponent={
                        <EmptyState
                            icon="search"
                            title={t('dictionary.search.nothing.title')}
                            text={t('dictionary.topics.nothing')}
                        />
                    }
                />
            )}
        </Column>
    );
}

function TopicRow({
    topic: { name, formulas },
    ring,
    onPress,
}: {
    topic: Topic;
    ring: string;
    onPress: () => void;
}): ReactNode {
    const { t } = useTranslation();
    const { index } = useWorkspace();
    const count = formulas.map((formula) => readTopicFormula(index, formula, ring)).filter(isOccupied).length;
    return (
        <ResultRow
            glyphs={formulas[0].terms.map(({ key }) => key)}
            title={name}
            detail={t('dictionary.topics.occupied', { count, total: formulas.length })}
            onPress={onPress}
        />
    );
}
