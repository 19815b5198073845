/** The user's own words on a chart, and on each of its points. */
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useSelection, useWorkspace } from '@/components/chart/workspace-context';
import { Button, Column, EmptyState, Field, Heading, Notice, ResultRow } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint, PointKey } from '@/hamburg/points';
import { countText, pointName } from '@/i18n/format';
import { LIMITS } from '@/records/limits';
import { PointStrip } from './PointStrip';
import { useNote, type NoteSubject } from './use-note';

const EDITOR_LINES = 8;
const EXCERPT = /^(.{80}).+/u;

export function NotesPanel(): ReactNode {
    const { t } = useTranslation();
    const { id } = useWorkspace().chart;
    const saved = useStored(({ charts }) => charts.get(id));
    if (saved) return <Notes key={id} chartId={id} />;
    return (
        <EmptyState icon="bookmark" title={t('reading.notes.unsaved.title')} text={t('reading.notes.unsaved.text')} />
    );
}

function Notes({ chartId }: { chartId: string }): ReactNode {
    const { t } = useTranslation();
    const [{ points }] = useWorkspace().rings;
    const { select } = useSelection();
    const notes = useStored((stores) => stores.notes.ofChart(chartId));
    // A new note's id comes from its subject, so that a restored backup meets it as the same note.
    const subjectOf = (pointKey?: PointKey): NoteSubject =>
        notes.find((note) => note.pointKey === pointKey) ?? {
            id: `${chartId}:${pointKey ?? 'chart'}`,
            chartId,
            pointKey,
        };
    const [subject, setSubject] = useState(subjectOf());
    const pointOf = ({ pointKey }: NoteSubject): DialPoint | undefined => points.find(({ key }) => key === pointKey);
    const others = notes.filter(({ id }) => id !== subject.id);

    const open = (note: NoteSubject): void => {
        const point = pointOf(note);
        setSubject(note);
        select(point && pointPattern(point));
    };
    return (
        <Column gap="sm">
            <PointStrip
                points={points}
                value={pointOf(subject)}
                onChange={(point) => setSubject(subjectOf(point?.key))}
                wholeLabel={t('reading.notes.chart')}
            />
            <NoteEditor key={subject.id} subject={subject} />
            {others.length > 0 && <Heading>{t('reading.notes.others')}</Heading>}
            {others.map((note) => (
                <ResultRow
                    key={note.id}
                    glyphs={note.pointKey && [note.pointKey]}
                    icon={note.pointKey ? undefined : 'file-text'}
                    title={note.pointKey ? pointName(t, note.pointKey) : t('reading.wholeChart')}
                    detail={note.body.replace(/\s+/g, ' ').replace(EXCERPT, '$1…')}
                    onPress={() => open(note)}
                />
            ))}
        </Column>
    );
}

function NoteEditor({ subject }: { subject: NoteSubject }): ReactNode {
    const { t } = useTranslation();
    const { showPanel } = useWorkspace();
    const { body, state, excess, change, retry } = useNote(subject);
    const box = useRef<TextInput>(null);
    // iOS does not scroll a box of several lines clear of the keyboard.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => box.current?.isFocused() && showPanel());
        return () => subscription.remove();
    }, [showPanel]);
    const { pointKey } = subject;
    const max = countText(t, LIMITS.note.max);
    const count = t('reading.notes.length', { length: countText(t, [...body].length), max });
    return (
        <>
            <Field
                ref={box}
                label={
                    pointKey
                        ? t('reading.notes.onPoint', { point: pointName(t, pointKey) })
                        : t('reading.notes.onChart')
                }
                value={body}
                onChangeText={change}
                placeholder={t('reading.notes.placeholder')}
                hint={body ? `${t(`reading.notes.state.${state}`)} · ${count}` : t('reading.notes.hint')}
                error={excess > 0 ? t('reading.notes.tooLong', { excess: countText(t, excess), max }) : undefined}
                numberOfLines={EDITOR_LINES}
                multiline
            />
            {state === 'failed' && (
                <Notice kind="error" text={t('reading.notes.failed')}>
                    <Button kind="third" icon="refresh-cw" label={t('common.retry')} onPress={retry} />
                </Notice>
            )}
        </>
    );
}
