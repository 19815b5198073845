/** How a pattern is written out. */
import type { Pattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';

export function patternTitle(
    { kind, points }: Pick<Pattern, 'kind' | 'points'>,
    nameOf: (point: DialPoint) => string,
): string {
    const names = points.map(nameOf);
    const [a, b, c, d] = names;
    switch (kind) {
        case 'pair':
            return `${a}/${b}`;
        case 'midpoint':
            return `${a}/${b} = ${c}`;
        case 'picture':
            return `${a} + ${b} − ${c} = ${d}`;
        case 'symmetry':
            return `${a}/${b} = ${c}/${d}`;
        default:
            return names.join(' · ');
    }
}
