/** The choices over the list of dates: what moves, over which range, and onto what. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Column, IconButton, Inline } from '@/components/ui';
import { HIT_YEARS } from '@/hamburg/hits';
import { isCastFromMoment } from '@/records/chart';
import type { HitQuery, HitSubject } from './hit-query';
import { USUAL_RANGES, usualRange } from './hit-ranges';
import { HitPoints } from './HitPoints';
import { RangeDialog } from './RangeDialog';
import { useForecast } from './use-forecast-state';

export function HitFilters({ subject }: { subject: HitSubject }): ReactNode {
    const { t } = useTranslation();
    const { moment, query, ranges, change, changeRange } = useForecast();
    const [typing, setTyping] = useState(false);
    const { ring } = query;
    const ask = (changes: Partial<HitQuery>): void => change({ query: { ...query, ...changes } });
    return (
        <Column gap="none">
            {isCastFromMoment(subject.chart) && (
                <Choice
                    label={t('forecast.hits.method')}
                    options={(['directed', 'transit'] as const).map((value) => ({
                        value,
                        label: t(`forecast.rings.${value}.name`),
                    }))}
                    value={ring}
                    onChange={(chosen) => ask({ ring: chosen })}
                    bare
                    fill
                />
            )}
            <HitPoints subject={subject} query={query} onChange={ask} />
            <Inline gap="xs">
                <Column fill>
                    <Choice
                        label={t('forecast.range.title')}
                        options={USUAL_RANGES[ring].map((value) => ({ value, label: t(`forecast.range.${value}`) }))}
                        value={ranges[ring].usual}
                        onChange={(usual) => changeRange(usualRange(ring, usual, subject.chart, moment))}
                        bare
                        fill
                    />
                </Column>
                <IconButton icon="calendar" label={t('forecast.range.type')} onPress={() => setTyping(true)} />
            </Inline>
            {typing && (
                <RangeDialog
                    range={ranges[ring]}
                    maxYears={HIT_YEARS[ring]}
                    onChoose={changeRange}
                    onClose={() => setTyping(false)}
                />
            )}
        </Column>
    );
}
