/** A search's orb, which stays as it was typed whatever the dial. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCSEC_PER_DEG } from '@/astronomy/angles';
import { TypedField } from '@/components/form/TypedField';
import { useTyped, type Typed } from '@/components/form/use-typed';
import { formatOrb } from '@/hamburg/degrees';
import { orbScale, type Dial } from '@/hamburg/dials';
import { readAngle, type AngleProblem } from '@/records/read-angle';
import { dialDegreeText } from './search-query';

export type TypedOrb = Typed<number, AngleProblem | 'too-wide'>;

const ORB_DEG = { min: 1 / ARCSEC_PER_DEG, max: Infinity };

export function useOrbField(dial: Dial): TypedOrb {
    const [firstDeg] = useState(orbScale(dial));
    const orb = useTyped(firstDeg, (text) => readAngle(text, ORB_DEG), formatOrb);
    const matchesAlways = orb.value !== undefined && orb.value >= dial / 2;
    return matchesAlways ? { ...orb, value: undefined, shownProblem: 'too-wide' } : orb;
}

export function OrbField({ field, dial }: { field: TypedOrb; dial: Dial }): ReactNode {
    const { t } = useTranslation();
    const { shownProblem } = field;
    return (
        <TypedField
            field={field}
            label={t('advancedSearch.orb.label')}
            hint={t('advancedSearch.orb.hint')}
            error={shownProblem && t(`advancedSearch.orb.${shownProblem}`, { half: dialDegreeText(dial / 2, dial) })}
            selectTextOnFocus
        />
    );
}
