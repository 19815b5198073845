import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, Column, LinkRow } from '@/components/ui';
import type { Dictionary } from '@/content/dictionary';
import { shelfHref } from './links';
import type { Shelf } from './search';
import { SHELF_ICONS } from './shelves';

const SECTIONS = [
    { name: 'dial', shelves: ['point', 'midpoint', 'picture', 'topic', 'own'] },
    { name: 'zodiac', shelves: ['sign', 'house', 'inSign', 'inHouse'] },
    { name: 'method', shelves: ['aspect', 'houseSystem', 'term'] },
] as const satisfies readonly { name: string; shelves: readonly Shelf[] }[];

interface ShelfIndexProps {
    dictionary: Dictionary;
    ownCount: number;
    onExample: (text: string) => void;
}

/** The dictionary's table of contents, under some searches to try and the way to the search of the sky. */
export function ShelfIndex({ dictionary, ownCount, onExample }: ShelfIndexProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const countOf = (shelf: Shelf): number =>
        shelf === 'own' ? ownCount : Object.keys(dictionary.texts[shelf]).length;
    return (
        <Column>
            <ChipRow label={t('dictionary.search.try')} bare scroll>
                {Object.values(t('dictionary.search.examples', { returnObjects: true })).map((example) => (
                    <Chip key={example} role="button" label={example} onPress={() => onExample(example)} />
                ))}
            </ChipRow>
            <Card>
                <LinkRow
                    icon="search"
                    label={t('advancedSearch.title')}
                    detail={t('advancedSearch.toolDetail')}
                    onPress={() => router.navigate('/advanced-search')}
                />
            </Card>
            {SECTIONS.map(({ name, shelves }) => (
                <Card key={name} label={t(`dictionary.section.${name}`)}>
                    {shelves.map((shelf) => (
                        <LinkRow
                            key={shelf}
                            icon={SHELF_ICONS[shelf]}
                            label={t(`dictionary.shelf.${shelf}`)}
                            detail={t('dictionary.entries', { count: countOf(shelf) })}
                            onPress={() => router.navigate(shelfHref(shelf))}
                        />
                    ))}
                </Card>
            ))}
        </Column>
    );
}
