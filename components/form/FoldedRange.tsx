/** A range of dates in one row, which unfolds its fields. It stays open for as long as they are wrong. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Choice } from '@/components/ui';
import { dateText } from '@/i18n/format';
import { monthsFrom } from '@/records/date-range';
import { DateRangeFields, type TypedRange } from './DateRangeFields';
import { FoldedRow } from './FoldedRow';

const LENGTHS_MONTHS = [1, 3, 12, 120] as const;

interface FoldedRangeProps {
    label: string;
    range: TypedRange;
    /** Further settings, under the dates. */
    children: ReactNode;
}

export function FoldedRange({ label, range, children }: FoldedRangeProps): ReactNode {
    const { t } = useTranslation();
    const [unfolded, setUnfolded] = useState(false);
    const { value } = range;
    const dates = value && [value.from, value.to].map((date) => dateText(t, date, 'shortMonth')).join(' – ');

    function setLength(months: number): void {
        const from = range.from.check();
        if (from) range.set(monthsFrom(from, months));
    }
    return (
        <FoldedRow
            icon="calendar"
            label={label}
            value={dates ?? t('form.range.check')}
            unfolded={unfolded}
            onToggle={() => setUnfolded(!unfolded || !range.check())}
        >
            <Card>
                <DateRangeFields range={range} />
                <Choice
                    label={t('form.range.length.label')}
                    options={LENGTHS_MONTHS.map((months) => ({
                        value: months,
                        label: t(`form.range.length.${months}`),
                    }))}
                    value={LENGTHS_MONTHS.find((months) => value && monthsFrom(value.from, months).to === value.to)}
                    onChange={setLength}
                    bare
                    scroll
                />
                {children}
            </Card>
        </FoldedRow>
    );
}
