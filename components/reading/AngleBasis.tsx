/** The place of the local angles and the date of the advanced ones, shown while any of them is on the dial. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { DateField, useDateField } from '@/components/form/DateField';
import { FoldedRow } from '@/components/form/FoldedRow';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Button, Column } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import type { PointKey } from '@/hamburg/points';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/i18n/format';

export function AngleBasis(): ReactNode {
    const { chart, points } = useWorkspace();
    const shows = (...keys: PointKey[]): boolean => points.some(({ key }) => keys.includes(key));
    const local = shows('localMeridian', 'localAscendant');
    const advanced = shows('advancedMeridian', 'advancedAscendant');
    // A custom chart's angles are typed, and follow neither a place nor a date.
    if (chart.kind === 'custom' || !(local || advanced)) return null;
    return (
        <Column gap="xs">
            {local && <LocalPlace />}
            {advanced && <AsOfDate />}
        </Column>
    );
}

function LocalPlace(): ReactNode {
    const { t } = useTranslation();
    const { chart, view, changeView } = useWorkspace();
    const { defaultPlace } = useSettings();
    return (
        <PlacePicker
            label={t('reading.basis.place')}
            value={view.localPlace ?? defaultPlace ?? { ...chart, name: chart.placeName }}
            onChange={(localPlace) => changeView({ localPlace })}
        />
    );
}

function AsOfDate(): ReactNode {
    const { t } = useTranslation();
    const { view, changeView } = useWorkspace();
    const today = useToday();
    const field = useDateField(view.asOfDate ?? today);
    const [unfolded, setUnfolded] = useState(false);

    const keep = (asOfDate?: string): void => {
        changeView({ asOfDate });
        field.set(asOfDate ?? today);
        setUnfolded(false);
    };
    const apply = (): void => {
        const date = field.check();
        if (date) keep(date);
    };
    return (
        <FoldedRow
            icon="calendar"
            label={t('reading.basis.date')}
            value={view.asOfDate ? dateText(t, view.asOfDate) : t('reading.basis.today', { date: dateText(t, today) })}
            unfolded={unfolded}
            onToggle={() => setUnfolded(!unfolded)}
        >
            <DateField field={field} onSubmitEditing={apply} selectTextOnFocus />
            <Button kind="second" label={t('common.apply')} onPress={apply} />
            {!!view.asOfDate && (
                <Button kind="third" icon="rotate-ccw" label={t('reading.basis.followToday')} onPress={() => keep()} />
            )}
        </FoldedRow>
    );
}
