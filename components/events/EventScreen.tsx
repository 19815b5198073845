/** Adds, edits or deletes a life event. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentFields } from '@/components/form/MomentFields';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { useMomentFields } from '@/components/form/use-moment-fields';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Dialog, Field, IconButton, Screen } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useStored, useStores } from '@/contexts/stores';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import { countText } from '@/i18n/format';
import type { Chart, LifeEvent } from '@/records/chart';
import { LIMITS, type Bounds } from '@/records/limits';
import { placeOfChart } from '@/records/moment-chart';
import { problemsOf, text } from '@/records/rules';

export function EventScreen(): ReactNode {
    const { chartId, id } = useLocalSearchParams<{ chartId: string; id?: string }>();
    const { events } = useStores();
    const chart = useStored(({ charts }) => charts.get(chartId));
    // Read once, so that the form stays while a deletion leads away from it.
    const [stored] = useState(() => events.ofChart(chartId).find((event) => event.id === id));
    if (!chart || (id && !stored)) return <DeadEnd reason={chart ? 'notFound' : 'chartGone'} homeward />;
    return <EventForm chart={chart} stored={stored} />;
}

function EventForm({ chart, stored }: { chart: Chart; stored?: LifeEvent }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { newId } = useServices();
    const { events } = useStores();
    const write = useWrite();
    const [id] = useState(() => stored?.id ?? newId());
    const [title, setTitle] = useState(stored?.title ?? '');
    const [note, setNote] = useState(stored?.note ?? '');
    const moment = useMomentFields(stored, stored?.place ?? placeOfChart(chart));
    const guard = useDiscardGuard(moment.edited || title !== (stored?.title ?? '') || note !== (stored?.note ?? ''));
    const { busy, once } = useTapGuard();
    const [deleting, setDeleting] = useState(false);

    const errorOf = (typed: string, limits: Bounds): string | undefined => {
        const [problem] = problemsOf(text(limits), typed.trim());
        return (
            problem &&
            (problem.code === 'tooLong'
                ? t('events.tooLong', { max: countText(t, limits.max) })
                : t('events.titleMissing'))
        );
    };
    const titleError = errorOf(title, LIMITS.eventTitle);
    const noteError = errorOf(note, LIMITS.note);
    const refused = moment.submitted && (titleError || noteError || !moment.value);

    const leave = (): void => {
        guard.release();
        router.back();
    };
    const remove = (): void => {
        setDeleting(false);
        void once(() => write(events.remove(id), leave));
    };
    const save = (): void => {
        const typed = moment.check();
        if (!typed || titleError || noteError) return;
        const { name, lat, lon, timeZone } = typed.place;
        const atChart =
            name === chart.placeName && lat === chart.lat && lon === chart.lon && timeZone === chart.timeZone;
        const words = { title: title.trim(), note: note.trim() || undefined };
        const event = { ...typed, ...words, id, chartId: chart.id, place: atChart ? undefined : typed.place };
        void once(() => write(events.save(event), leave));
    };
    return (
        <Screen
            title={t(stored ? 'events.edit' : 'events.new')}
            subtitle={chart.name}
            help={t('events.help', { returnObjects: true })}
            actions={
                stored && (
                    <IconButton icon="trash-2" label={t('events.delete.label')} onPress={() => setDeleting(true)} />
                )
            }
            footer={<SaveFooter refusal={refused ? t('form.incomplete') : undefined} saving={busy} onSave={save} />}
        >
            <Field
                label={t('events.title')}
                value={title}
                onChangeText={setTitle}
                error={moment.submitted || title.trim() ? titleError : undefined}
            />
            <MomentFields moment={moment} />
            <Field label={t('events.note')} value={note} onChangeText={setNote} error={noteError} multiline />
            {deleting && (
                <Dialog
                    title={t('events.delete.title', { title: stored?.title })}
                    text={t('events.delete.text')}
                    confirmLabel={t('common.delete')}
                    onConfirm={remove}
                    onCancel={() => setDeleting(false)}
                    danger
                />
            )}
            {guard.question}
        </Screen>
    );
}
