/** The Search tab: the dictionary's shelves, and in their place the results of what is typed. */
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Heading, Headline, List, Screen, SearchField } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { useDictionary } from '@/hooks/use-dictionary';
import { countText } from '@/i18n/format';
import { hitId, HitRow } from './HitRow';
import { readQuery } from './query';
import { prepareSearch, search, type Hit, type HitGroup, type Shelf } from './search';
import { ShelfIndex } from './ShelfIndex';
import { WithDictionary } from './WithDictionary';

const FIRST_HITS = 3;
const MORE_HITS = 30;

type Row = { id: string } & ({ heading: HitGroup } | { hit: Hit } | { more: Shelf });

/** `unrolled` names a shelf once for each time that more of it was asked for. */
function rowsOf(groups: HitGroup[], unrolled: readonly Shelf[]): Row[] {
    return groups.flatMap((group): Row[] => {
        const { shelf, hits } = group;
        const shown = FIRST_HITS + MORE_HITS * unrolled.filter((other) => other === shelf).length;
        const whole = hits.length <= shown + 1;
        return [
            { id: shelf, heading: group },
            ...(whole ? hits : hits.slice(0, shown)).map((hit) => ({ id: hitId(hit), hit })),
            ...(whole ? [] : [{ id: `more ${shelf}`, more: shelf }]),
        ];
    });
}

export function SearchScreen(): ReactNode {
    const { t } = useTranslation();
    const { dictionary } = useDictionary();
    const own = useStored(({ interpretations }) => interpretations.all());
    const [text, setText] = useState('');
    const [unrolled, setUnrolled] = useState<readonly Shelf[]>([]);
    const sought = useDeferredValue(text.trim());
    const query = readQuery(sought);
    const groups = dictionary && sought ? search(dictionary, own, query) : [];

    const type = (typed: string): void => {
        setText(typed);
        if (unrolled.length > 0) setUnrolled([]);
    };
    const draw = (row: Row): ReactNode => {
        if ('heading' in row) {
            return (
                <Heading>{`${t(`dictionary.shelf.${row.heading.shelf}`)} · ${countText(t, row.heading.hits.length)}`}</Heading>
            );
        }
        if ('hit' in row) {
            const isNamed = query.named && row.id === hitId(query.named);
            return (
                dictionary && <HitRow dictionary={dictionary} hit={row.hit} words={isNamed ? undefined : query.words} />
            );
        }
        return (
            <Button
                kind="third"
                icon="chevron-down"
                label={t('dictionary.search.more')}
                onPress={() => setUnrolled([...unrolled, row.more])}
            />
        );
    };
    return (
        <Screen help={t('dictionary.help', { returnObjects: true })} scroll={false}>
            <List
                page="tab"
                header={
                    <>
                        <Headline title={t('dictionary.title')} />
                        <SearchField
                            label={t('dictionary.search.label')}
                            placeholder={t('dictionary.search.placeholder')}
                            value={text}
                            onChangeText={type}
                            onFocus={() => dictionary && prepareSearch(dictionary, own)}
                        />
                    </>
                }
                data={rowsOf(groups, unrolled)}
                renderItem={({ item }) => <>{draw(item)}</>}
                ListEmptyComponent={
                    <WithDictionary>
                        {(loaded) =>
                            sought ? (
                                <EmptyState
                                    icon="search"
                                    title={t('dictionary.search.nothing.title')}
                                    text={t('dictionary.search.nothing.text')}
                                />
                            ) : (
                                <ShelfIndex dictionary={loaded} ownCount={own.length} onExample={type} />
                            )
                        }
                    </WithDictionary>
                }
            />
        </Screen>
    );
}
