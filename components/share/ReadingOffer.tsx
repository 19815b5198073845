import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Offer } from '@/components/data/Offer';
import { useHandOver } from '@/components/data/use-hand-over';
import { WithDictionary } from '@/components/dictionary/WithDictionary';
import { Button, SwitchRow } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import type { Dictionary } from '@/content/dictionary';
import { readingHtml } from './reading-html';
import type { SharedChart } from './shared-chart';

/** Notes are private: they go into a reading only when asked for, each time. */
export function ReadingOffer({ shared }: { shared: SharedChart }): ReactNode {
    const { t } = useTranslation();
    const { id, name } = shared.chart;
    const { handOver } = useHandOver();
    const interpretations = useStored((stores) => stores.interpretations.all());
    const notes = useStored((stores) => stores.notes.ofChart(id)).filter(({ body }) => body.trim());
    const [withNotes, setWithNotes] = useState(false);
    const [withOwn, setWithOwn] = useState(true);

    const send = (dictionary: Dictionary): Promise<void> =>
        handOver(() => ({
            title: t('share.reading.fileTitle', { name }),
            extension: 'html',
            text: readingHtml(shared, {
                dictionary,
                interpretations: withOwn ? interpretations : [],
                notes: withNotes ? notes : [],
            }),
        }));

    return (
        <Offer icon="book-open" title={t('share.reading.title')} text={t('share.reading.text')}>
            {interpretations.length > 0 && (
                <SwitchRow label={t('share.reading.withOwn')} value={withOwn} onChange={setWithOwn} />
            )}
            {notes.length > 0 && (
                <SwitchRow label={t('share.reading.withNotes')} value={withNotes} onChange={setWithNotes} />
            )}
            <WithDictionary>
                {(dictionary) => <Button label={t('share.reading.send')} onPress={() => send(dictionary)} />}
            </WithDictionary>
        </Offer>
    );
}
