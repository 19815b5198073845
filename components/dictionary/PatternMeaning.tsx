/** What a pattern of any kind means. It needs no workspace. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { patternTitle } from '@/components/chart/pattern-text';
import { Choice, Column } from '@/components/ui';
import { aspectHeadword, combinationHeadword, type Headword } from '@/content/headwords';
import type { Aspect } from '@/hamburg/aspects';
import type { Pattern } from '@/hamburg/pattern';
import { respell } from '@/hamburg/pictures';
import type { DialPoint } from '@/hamburg/points';
import type { SymmetryAxis } from '@/hamburg/symmetries';
import { pointName } from '@/i18n/format';
import { Contribution } from './Contribution';
import { FormulaMeaning } from './FormulaMeaning';
import { Meaning } from './Meaning';

const combinationOf = (points: DialPoint[]): Headword => combinationHeadword(points.map(({ key }) => key));

export function PatternMeaning({ pattern }: { pattern: Pattern | Aspect | SymmetryAxis }): ReactNode {
    const { t } = useTranslation();
    const [a, b, c, d] = pattern.points;
    switch (pattern.kind) {
        case 'point':
            return <Meaning of={[combinationOf([a])]} named />;
        case 'pair':
        case 'midpoint':
            return <FormulaMeaning formula={{ kind: 'midpoint', terms: [a, b] }} equals={c?.key} />;
        case 'aspect':
            return (
                <Meaning
                    of={[combinationOf([a, b]), ...('angleDeg' in pattern ? [aspectHeadword(pattern.angleDeg)] : [])]}
                />
            );
        case 'picture':
            return <PictureMeaning key={pattern.id + d.id} picture={pattern} />;
        case 'symmetry': {
            const pairs =
                'pairs' in pattern
                    ? pattern.pairs.map(({ points }) => points)
                    : [
                          [a, b],
                          [c, d],
                      ];
            return <Meaning of={pairs.map(combinationOf)} />;
        }
        case 'triple': {
            const spellings = [
                [a, b, c],
                [a, c, b],
                [b, c, a],
            ].map((points) => ({
                ...combinationOf(points),
                label: patternTitle({ kind: 'midpoint', points }, ({ key }) => pointName(t, key)),
            }));
            return <Meaning of={spellings} />;
        }
    }
}

/** The text of A+B−C, followed by D's contribution. Any of the four points can be D. */
function PictureMeaning({ picture }: { picture: Pattern }): ReactNode {
    const { t } = useTranslation();
    const [place, setPlace] = useState(3);
    const [a, b, c, d] = respell(picture, picture.points[place]).points;
    const options = picture.points.map(({ key }, value) => ({
        value,
        label: pointName(t, key),
        glyph: key,
        glyphOnly: true,
    }));
    return (
        <Column gap="sm">
            <Meaning of={[combinationOf([a, b, c])]} />
            <Contribution point={d.key} />
            <Choice label={t('dictionary.readFrom')} options={options} value={place} onChange={setPlace} />
        </Column>
    );
}
