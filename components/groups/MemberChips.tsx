import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_RINGS, shownMembers } from '@/components/chart/chart-rings';
import type { Member } from '@/components/chart/use-horoscope';
import { Chip, ChipRow } from '@/components/ui';
import { fittedName } from '@/records/moment-chart';

/** So that one long name does not fill the row. */
const CHIP_CHARACTERS = 16;

interface MemberChipsProps {
    members: Member[];
    askedIds?: readonly string[];
    onChange: (ids: string[]) => void;
}

/** Chooses an overlay's members on the dial, one at least. A fourth takes the place of the outermost. */
export function MemberChips({ members, askedIds, onChange }: MemberChipsProps): ReactNode {
    const { t } = useTranslation();
    const shownIds = shownMembers(members, askedIds).map(({ chart }) => chart.id);
    const toggle = (id: string): void => {
        if (!shownIds.includes(id)) onChange([...shownIds.slice(0, MOST_RINGS - 1), id]);
        else if (shownIds.length > 1) onChange(shownIds.filter((other) => other !== id));
    };
    return (
        <ChipRow label={t('groups.onDial')} bare scroll>
            {members.map(({ chart: { id, name } }, place) => (
                <Chip
                    key={id}
                    label={`${place + 1} · ${fittedName(name, CHIP_CHARACTERS)}`}
                    chosen={shownIds.includes(id)}
                    onPress={() => toggle(id)}
                />
            ))}
        </ChipRow>
    );
}
