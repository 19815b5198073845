import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields } from '@/components/form/DateRangeFields';
import { TimeField } from '@/components/form/TimeField';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Card, Track } from '@/components/ui';
import { ConditionFields } from './ConditionFields';
import { CONDITION_KINDS } from './search-query';
import type { TypedSearch } from './use-search-form';

/** What to look for, then when and where. */
export function SearchForm({ form }: { form: TypedSearch }): ReactNode {
    const { t } = useTranslation();
    const { condition, range, startTime, place, setPlace } = form;
    return (
        <>
            <Track
                label={t('advancedSearch.kind.label')}
                options={CONDITION_KINDS.map((value) => ({ value, label: t(`advancedSearch.kind.${value}`) }))}
                value={condition.kind}
                onChange={condition.setKind}
            />
            <ConditionFields condition={condition} />
            <Card>
                <DateRangeFields range={range} />
                <TimeField field={startTime} label={t('advancedSearch.startTime')} />
                <PlacePicker value={place} onChange={setPlace} />
            </Card>
        </>
    );
}
