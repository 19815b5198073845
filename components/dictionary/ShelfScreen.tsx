/** Every entry of one type. The large shelves are narrowed by their points, and the topics by area of life. */
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/shell/DeadEnd';
import { Choice, Column, EmptyState, List, Screen } from '@/components/ui';
import type { Dictionary } from '@/content/dictionary';
import { ENTRY_TYPES } from '@/content/headwords';
import { TOPIC_GROUPS, type TopicGroup } from '@/content/texts';
import { useStored } from '@/contexts/stores';
import { FACTORS, type Factor } from '@/hamburg/points';
import { pointName } from '@/i18n/format';
import { hitId, HitRow } from './HitRow';
import { placementsOf, topicsIn, withEachFactor } from './related';
import type { Hit, Shelf } from './search';
import { TopicGroupChoice } from './TopicGroupChoice';
import { WithDictionary } from './WithDictionary';

const SHELVES: readonly Shelf[] = [...ENTRY_TYPES, 'own'];
const BY_FACTOR: readonly Shelf[] = ['midpoint', 'picture', 'inSign', 'inHouse'];

export function ShelfScreen(): ReactNode {
    const { t } = useTranslation();
    const params = useLocalSearchParams<{ shelf?: string }>();
    const shelf = SHELVES.find((known) => known === params.shelf);
    if (!shelf) return <NotFoundScreen />;
    return (
        <Screen
            title={t(`dictionary.shelf.${shelf}`)}
            help={t('dictionary.help', { returnObjects: true })}
            scroll={false}
        >
            <WithDictionary>{(dictionary) => <ShelfList dictionary={dictionary} shelf={shelf} />}</WithDictionary>
        </Screen>
    );
}

function ShelfList({ dictionary, shelf }: { dictionary: Dictionary; shelf: Shelf }): ReactNode {
    const { t } = useTranslation();
    const own = useStored(({ interpretations }) => interpretations.all());
    const [first, setFirst] = useState<Factor>('sun');
    const [second, setSecond] = useState<Factor>('moon');
    const [group, setGroup] = useState<TopicGroup>(TOPIC_GROUPS[0]);

    const hitsOf = (): Hit[] => {
        switch (shelf) {
            case 'own':
                return [...own].reverse();
            case 'midpoint':
                return withEachFactor([first]);
            case 'picture':
                return withEachFactor([first, second]);
            case 'inSign':
            case 'inHouse':
                return placementsOf(first, shelf);
            case 'topic':
                return topicsIn(dictionary, group);
            default:
                return dictionary.headwords(shelf);
        }
    };
    const factorChoice = (label: string, value: Factor, onChange: (factor: Factor) => void): ReactNode => {
        const options = FACTORS.filter((key) => shelf !== 'inSign' || key !== 'vernalPoint').map((key) => ({
            value: key,
            label: pointName(t, key),
            glyph: key,
            glyphOnly: key !== value,
        }));
        return <Choice label={label} options={options} value={value} onChange={onChange} bare scroll />;
    };
    const factors = BY_FACTOR.includes(shelf) && (
        <Column gap="none">
            {factorChoice(t('dictionary.browse.factor'), first, setFirst)}
            {shelf === 'picture' && factorChoice(t('dictionary.browse.secondFactor'), second, setSecond)}
        </Column>
    );
    return (
        <List
            page="data"
            header={shelf === 'topic' ? <TopicGroupChoice value={group} onChange={setGroup} /> : factors}
            data={hitsOf()}
            keyExtractor={hitId}
            renderItem={({ item }) => <HitRow dictionary={dictionary} hit={item} />}
            ListEmptyComponent={
                <EmptyState icon="edit-3" title={t('dictionary.own.none.title')} text={t('dictionary.own.none.text')} />
            }
        />
    );
}
