/** Corrects one record of a file, with the file's own lines in view. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { DiscardDialog } from '@/components/form/DiscardDialog';
import { FieldRow } from '@/components/form/FieldRow';
import { TimeField } from '@/components/form/TimeField';
import { OffsetField } from '@/components/places/OffsetField';
import { PlaceFields } from '@/components/places/PlaceFields';
import { Chip, ChipRow, Column, Dialog, Field, Notice, SwitchRow, Text } from '@/components/ui';
import type { ChartEntry, EntryFault, EntryFields } from '@/records/chart-files/entry';
import { writeOffset } from '@/records/write-place';
import { problemsText } from './entry-text';
import { useMendForm, type MendForm } from './use-mend-form';

interface MendDialogProps {
    entry: ChartEntry;
    onMend: (fields: EntryFields) => void;
    onCancel: () => void;
}

export function MendDialog({ entry, onMend, onCancel }: MendDialogProps): ReactNode {
    const { t } = useTranslation();
    const form = useMendForm(entry.fields);
    const [leaving, setLeaving] = useState(false);
    const errorOf = (...own: EntryFault[]): string =>
        problemsText(
            t,
            own.filter((fault) => form.shownFaults.includes(fault)),
        );
    const confirm = (): void => {
        const fields = form.check();
        if (fields) onMend(fields);
    };
    return (
        <Dialog
            title={t('data.mend.title', { line: entry.line })}
            confirmLabel={t('common.apply')}
            onConfirm={confirm}
            onCancel={form.edited ? () => setLeaving(true) : onCancel}
        >
            <Notice text={problemsText(t, entry.problems) || t('data.mend.source')}>
                <Text variant="caption" tone="quiet" numberOfLines={8} selectable>
                    {entry.source}
                </Text>
            </Notice>
            <Field
                label={t('editor.name.label')}
                value={form.name}
                onChangeText={(name) => form.change({ name })}
                error={errorOf('missingName', 'nameTooLong')}
                autoCapitalize="words"
            />
            <FieldRow>
                <DateField field={form.date} error={errorOf('dateOutOfRange')} />
                {!form.timeUnknown && <TimeField field={form.time} />}
            </FieldRow>
            <SwitchRow
                label={t('form.timeUnknown')}
                value={form.timeUnknown}
                onChange={(timeUnknown) => form.change({ timeUnknown })}
            />
            <PlaceFields place={form.place} />
            <Offset form={form} julianDayMinutes={entry.julianDayOffsetMinutes} />
            {!!entry.fields.note && (
                <Field
                    label={t('data.mend.note')}
                    multiline
                    value={form.note}
                    onChangeText={(note) => form.change({ note })}
                    error={errorOf('noteTooLong')}
                />
            )}
            {form.shownFaults.length > 0 && <Notice kind="error" text={problemsText(t, form.shownFaults)} />}
            {leaving && <DiscardDialog onConfirm={onCancel} onCancel={() => setLeaving(false)} />}
        </Dialog>
    );
}

/** The offset, and the others that the town or the record's Julian day speak for. None replaces it unasked. */
function Offset({ form, julianDayMinutes }: { form: MendForm; julianDayMinutes?: number }): ReactNode {
    const { t } = useTranslation();
    const { offset, townOffsetsMinutes, followsTown } = form;
    const offer = (source: 'town' | 'julianDay', minutes: number): { label: string; minutes: number } => ({
        label: t(`data.mend.${source}Offset`, { offset: writeOffset(minutes) }),
        minutes,
    });
    const fromTown = townOffsetsMinutes.map((minutes) => offer('town', minutes));
    const others = [
        ...(followsTown ? [] : fromTown),
        ...(julianDayMinutes === undefined ? [] : [offer('julianDay', julianDayMinutes)]),
    ].filter(({ minutes }) => minutes !== offset.value);
    return (
        <Column gap="xs">
            <OffsetField field={offset} hint={followsTown ? fromTown[0].label : undefined} />
            {others.length > 0 && (
                <ChipRow label={t('data.mend.otherOffsets')} bare>
                    {others.map(({ label, minutes }) => (
                        <Chip key={label} role="button" label={label} onPress={() => offset.set(minutes)} />
                    ))}
                </ChipRow>
            )}
        </Column>
    );
}
