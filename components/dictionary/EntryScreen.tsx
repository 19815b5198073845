/** One entry in full, and the entries that it leads to. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPicker } from '@/components/charts/ChartPicker';
import { NotFoundScreen } from '@/components/shell/DeadEnd';
import { Card, Heading, IconButton, List, Screen, Track } from '@/components/ui';
import type { Dictionary, Entry } from '@/content/dictionary';
import { ENTRY_TYPES, type EntryType } from '@/content/headwords';
import { useDictionary } from '@/hooks/use-dictionary';
import { EntryHead } from './EntryHead';
import { hitId, HitRow } from './HitRow';
import { topicInChartHref } from './links';
import { branchesOf, neighboursOf } from './related';
import { useEntryActions } from './use-entry-actions';
import { WithDictionary } from './WithDictionary';

export function EntryScreen(): ReactNode {
    const { t } = useTranslation();
    const { dictionary } = useDictionary();
    const params = useLocalSearchParams<{ type?: string; entry?: string }>();
    const type = ENTRY_TYPES.find((known) => known === params.type);
    const key = String(params.entry);
    if (!type || dictionary?.has({ type, key }) === false) return <NotFoundScreen />;
    const entry = dictionary?.entry({ type, key });
    return (
        <Screen
            title={t(`dictionary.shelf.${type}`)}
            help={t('dictionary.help', { returnObjects: true })}
            actions={entry && <CopyEntry entry={entry} />}
            scroll={false}
        >
            <WithDictionary>
                {(loaded) => entry && <EntryPage key={hitId(entry)} dictionary={loaded} entry={entry} />}
            </WithDictionary>
        </Screen>
    );
}

function CopyEntry({ entry }: { entry: Entry }): ReactNode {
    const { t } = useTranslation();
    const { copy } = useEntryActions(entry);
    return <IconButton icon="copy" label={t('dictionary.copy', { title: entry.title })} onPress={copy} />;
}

function EntryPage({ dictionary, entry }: { dictionary: Dictionary; entry: Entry }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const [chosen, setChosen] = useState(0);
    const labelOf = (type: EntryType): string => {
        if (entry.type === 'topic') return t('dictionary.topics.formulas');
        if (entry.type !== 'point' || type === 'midpoint') return t(`dictionary.shelf.${type}`);
        return t(type === 'inSign' ? 'dictionary.shelf.sign' : 'dictionary.shelf.house');
    };
    const lists = [
        ...branchesOf(dictionary, entry).map((headwords) => ({ label: labelOf(headwords[0].type), headwords })),
        { label: t('dictionary.seeAlso'), headwords: neighboursOf(dictionary, entry) },
    ].filter(({ headwords }) => headwords.length > 0);
    return (
        <List
            page="data"
            header={
                <>
                    <EntryHead entry={entry} />
                    {entry.type === 'topic' && (
                        <Card>
                            <ChartPicker
                                label={t('dictionary.topics.apply')}
                                chosenId={undefined}
                                onChange={(id) => id && router.navigate(topicInChartHref(entry.key, id))}
                            />
                        </Card>
                    )}
                    {lists.length > 1 ? (
                        <Track
                            label={t('dictionary.onward')}
                            options={lists.map(({ label }, value) => ({ label, value }))}
                            value={chosen}
                            onChange={setChosen}
                        />
                    ) : (
                        <Heading>{lists[0].label}</Heading>
                    )}
                </>
            }
            data={lists[chosen].headwords}
            keyExtractor={hitId}
            renderItem={({ item }) => <HitRow dictionary={dictionary} hit={item} />}
        />
    );
}
