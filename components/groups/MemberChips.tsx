import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_RINGS, shownMembers } from '@/components/chart/chart-rings';
import type { Member } from '@/components/chart/use-horoscope';
import { Chip, ChipRow } from '@/components/ui';

interface MemberChipsProps {
    members: Member[];
    askedIds?: readonly string[];
    onChange: (ids: string[]) => void;
}

/** Chooses which members of an overlay are on the dial. A fourth takes the place of the outermost. */
export function MemberChips({ members, askedIds, onChange }: MemberChipsProps): ReactNode {
    const { t } = useTranslation();
    const shownIds = shownMembers(members, askedIds).map(({ chart }) => chart.id);
    const toggle = (id: string): void =>
        onChange(
            shownIds.includes(id)
                ? shownIds.filter((other) => other !== id)
                : [...shownIds.slice(0, MOST_RINGS - 1), id],
        );
    return (
        <ChipRow label={t('groups.onDial')} bare scroll>
            {members.map(({ chart: { id, name } }) => (
                <Chip key={id} label={name} chosen={shownIds.includes(id)} onPress={() => toggle(id)} />
            ))}
        </ChipRow>
    );
}
