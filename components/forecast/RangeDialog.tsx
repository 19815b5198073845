/** Types the range of the list of dates. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields, useDateRange } from '@/components/form/DateRangeFields';
import { Dialog } from '@/components/ui';
import type { DateRange } from '@/records/date-range';

interface RangeDialogProps {
    range: DateRange;
    maxYears: number;
    onChoose: (range: DateRange) => void;
    onClose: () => void;
}

export function RangeDialog({ range, maxYears, onChoose, onClose }: RangeDialogProps): ReactNode {
    const { t } = useTranslation();
    const typed = useDateRange(range, maxYears);
    const apply = (): void => {
        const chosen = typed.check();
        if (!chosen) return;
        onChoose(chosen);
        onClose();
    };
    return (
        <Dialog title={t('forecast.range.title')} confirmLabel={t('common.apply')} onConfirm={apply} onCancel={onClose}>
            <DateRangeFields range={typed} />
        </Dialog>
    );
}
