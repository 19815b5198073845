/** How each type of entry is pictured. */
import type { IconName } from '@/components/ui';
import type { HeadwordParts } from '@/content/headwords';
import type { GlyphName } from '@/theme';
import type { Shelf } from './search';

export const SHELF_ICONS: Record<Shelf, IconName> = {
    own: 'edit-3',
    point: 'sun',
    midpoint: 'git-commit',
    picture: 'triangle',
    topic: 'bookmark',
    sign: 'star',
    house: 'home',
    inSign: 'compass',
    inHouse: 'pie-chart',
    aspect: 'square',
    houseSystem: 'layers',
    term: 'book-open',
};

export function glyphsOf({ points, sign }: HeadwordParts): GlyphName[] {
    return sign ? [...points, sign] : points;
}
