/** Saved setups: load one, save the present one, rename or delete. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NameDialog } from '@/components/form/NameDialog';
import { Button, Card, Chip, ChipRow, Column, Dialog, IconButton, Inline, Text } from '@/components/ui';
import { useStored, useStores } from '@/contexts/stores';
import { useWrite } from '@/hooks/use-write';
import { foldText } from '@/records/fold-text';
import type { QuizPreset } from '@/records/learning';
import { space } from '@/theme';
import type { QuizFilter, Setup } from './quiz';

interface PresetsProps {
    setup: Setup;
    onChange: (setup: Setup) => void;
}

function withPreset(setup: Setup, { id, mode, pointSet, levels, count }: QuizPreset): Setup {
    return { ...setup, mode, pointSet, levels, count, presetId: id };
}

export function PresetChoice({ setup, onChange }: PresetsProps): ReactNode {
    const { t } = useTranslation();
    const presets = useStored((stores) => stores.quizPresets.all());
    if (presets.length === 0) return null;
    return (
        <ChipRow role="radiogroup" label={t('quiz.presets.title')} scroll>
            {presets.map((preset) => (
                <Chip
                    key={preset.id}
                    role="radio"
                    label={preset.name}
                    chosen={preset.id === setup.presetId}
                    onPress={() => onChange(withPreset(setup, preset))}
                />
            ))}
        </ChipRow>
    );
}

export function PresetList({ setup, onChange }: PresetsProps): ReactNode {
    const { t } = useTranslation();
    const { quizPresets } = useStores();
    const write = useWrite();
    const presets = useStored((stores) => stores.quizPresets.all());
    const [naming, setNaming] = useState<QuizFilter & Partial<QuizPreset>>();
    const [deleting, setDeleting] = useState<QuizPreset>();

    const onNamed = (saved: QuizPreset): void => {
        if (!naming?.id) onChange(withPreset(setup, saved));
        setNaming(undefined);
    };
    return (
        <Card style={styles.card}>
            {presets.length === 0 && (
                <Text variant="small" tone="quiet">
                    {t('quiz.presets.empty')}
                </Text>
            )}
            {presets.map((preset) => {
                const { id, name, mode, count } = preset;
                return (
                    <Inline key={id} gap="none">
                        <Column gap="none" fill>
                            <Text variant="label">{name}</Text>
                            <Text variant="caption" tone="quiet">
                                {t('quiz.presets.detail', { mode: t(`quiz.mode.${mode}`), number: count })}
                            </Text>
                        </Column>
                        <IconButton
                            icon="edit-2"
                            label={t('quiz.presets.renameOne', { name })}
                            onPress={() => setNaming(preset)}
                        />
                        <IconButton
                            icon="trash-2"
                            label={t('quiz.presets.deleteOne', { name })}
                            onPress={() => setDeleting(preset)}
                        />
                    </Inline>
                );
            })}
            <Button kind="third" icon="bookmark" label={t('quiz.presets.save')} onPress={() => setNaming(setup)} />
            {naming && <PresetNameDialog draft={naming} onSaved={onNamed} onCancel={() => setNaming(undefined)} />}
            {deleting && (
                <Dialog
                    danger
                    title={t('quiz.presets.deleteTitle', { name: deleting.name })}
                    text={t('quiz.presets.deleteText')}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => {
                        setDeleting(undefined);
                        void write(quizPresets.remove(deleting.id));
                    }}
                    onCancel={() => setDeleting(undefined)}
                />
            )}
        </Card>
    );
}

interface PresetNameDialogProps {
    /** With an id, a preset to rename. */
    draft: QuizFilter & Partial<QuizPreset>;
    onSaved: (preset: QuizPreset) => void;
    onCancel: () => void;
}

function PresetNameDialog({ draft, onSaved, onCancel }: PresetNameDialogProps): ReactNode {
    const { t } = useTranslation();
    const { quizPresets } = useStores();
    const objection = (name: string): string | undefined => {
        if (!name) return t('quiz.presets.nameMissing');
        const taken = quizPresets
            .all()
            .some((other) => other.id !== draft.id && foldText(other.name) === foldText(name));
        return taken ? t('quiz.presets.nameTaken') : undefined;
    };
    return (
        <NameDialog
            title={t(draft.id ? 'quiz.presets.rename' : 'quiz.presets.save')}
            label={t('quiz.presets.name')}
            name={draft.name}
            objection={objection}
            store={(name) => quizPresets.save({ ...draft, name }).then(onSaved)}
            onCancel={onCancel}
        />
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs },
});
