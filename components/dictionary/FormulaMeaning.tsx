import type { ReactNode } from 'react';
import { Column } from '@/components/ui';
import { formulaHeadword } from '@/content/headwords';
import type { Formula } from '@/hamburg/formula';
import type { PointKey } from '@/hamburg/points';
import { Contribution } from './Contribution';
import { Meaning } from './Meaning';

interface FormulaMeaningProps {
    formula: Formula;
    /** The point that occupies it: the C of A/B = C, or the D of A+B−C = D. */
    equals?: PointKey;
}

/** What a formula means, under a row or a field that names it. */
export function FormulaMeaning({ formula, equals }: FormulaMeaningProps): ReactNode {
    const headword = formulaHeadword(formula, equals);
    const occupantIsInText = formula.kind === 'midpoint' && headword.type === 'picture';
    return (
        <Column gap="sm">
            <Meaning of={[headword]} named={occupantIsInText || headword.type === formula.kind} />
            {equals && !occupantIsInText && <Contribution point={equals} />}
        </Column>
    );
}
