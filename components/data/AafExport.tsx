import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartsPicker } from '@/components/charts/ChartPicker';
import { Button, Choice, Notice } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { isCastFromMoment } from '@/records/chart';
import { writeAaf } from '@/records/chart-files/write-aaf';
import { shortList } from './short-list';
import { Offer } from './Offer';
import { useHandOver } from './use-hand-over';
import { useLocalClock } from './use-local-clock';

const SCOPES = ['all', 'chosen'] as const;

/** Exports all of the charts, or some, and names beforehand those that AAF cannot hold. */
export function AafExport(): ReactNode {
    const { t } = useTranslation();
    const all = useStored(({ charts }) => charts.all());
    const localClock = useLocalClock();
    const { handOver, making } = useHandOver();
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
    const [chosenIds, setChosenIds] = useState<string[]>([]);
    const wanted = scope === 'all' ? all : all.filter(({ id }) => chosenIds.includes(id));
    const leftOut = wanted.filter((chart) => !isCastFromMoment(chart)).map(({ name }) => name);
    const count = wanted.length - leftOut.length;

    const send = (): Promise<void> =>
        handOver(() => ({
            title: t('data.export.fileTitle', { date: localClock().slice(0, 10) }),
            extension: 'aaf',
            text: writeAaf(wanted),
        }));

    return (
        <Offer icon="upload" title={t('data.export.title')} text={t('data.export.text')}>
            {all.length > 0 && (
                <Choice
                    bare
                    label={t('data.export.scope')}
                    options={SCOPES.map((value) => ({ value, label: t(`data.export.${value}`) }))}
                    value={scope}
                    onChange={setScope}
                />
            )}
            {scope === 'chosen' && (
                <ChartsPicker
                    label={t('data.export.scope')}
                    offered={isCastFromMoment}
                    chosenIds={chosenIds}
                    onChange={setChosenIds}
                />
            )}
            {leftOut.length > 0 && <Notice text={t('data.export.leftOut', { names: shortList(t, leftOut) })} />}
            <Button
                kind="second"
                label={making ? t('data.file.making') : t('data.export.send', { count })}
                onPress={send}
                disabled={making || count === 0}
            />
        </Offer>
    );
}
