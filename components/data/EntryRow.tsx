import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconButton, Inline, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { isDoubt, type ChartEntry } from '@/records/chart-files/entry';
import { radius, space } from '@/theme';
import { problemsText, whenText, whereText } from './entry-text';

interface EntryRowProps {
    entry: ChartEntry;
    taken: boolean;
    disabled: boolean;
    onToggle: (entry: ChartEntry) => void;
    onMend: (entry: ChartEntry) => void;
}

/** A record as it was understood. A tap takes or skips it or, while it cannot be taken, opens it for mending. */
export function EntryRow({ entry, taken, disabled, onToggle, onMend }: EntryRowProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { fields, problems, line } = entry;
    const name = fields.name ?? t('data.import.line', { line });
    const takeable = problems.every(isDoubt);
    const facts = [
        whenText(t, fields),
        whereText(fields),
        entry.fromJulianCalendar && t('data.import.fromJulian'),
    ].filter(Boolean);
    const flags = problemsText(t, problems);
    return (
        <Inline gap="none" style={styles.row}>
            <Touch
                role={takeable ? 'checkbox' : 'button'}
                label={name}
                accessibilityHint={[flags, ...facts].filter(Boolean).join('. ')}
                aria-checked={takeable ? taken : undefined}
                disabled={disabled}
                onPress={() => (takeable ? onToggle(entry) : onMend(entry))}
                style={styles.record}
            >
                {takeable ? (
                    <Icon name={taken ? 'check-circle' : 'circle'} tone={taken ? 'gold' : 'quiet'} />
                ) : (
                    <Icon name="alert-triangle" tone="error" />
                )}
                <Column gap="xs" fill>
                    <Text variant="name" numberOfLines={2}>
                        {name}
                    </Text>
                    <Text variant="caption" tone="quiet" numberOfLines={6}>
                        {facts.join('\n')}
                    </Text>
                    {!!fields.note && (
                        <Text variant="caption" tone="reading" numberOfLines={1}>
                            {fields.note}
                        </Text>
                    )}
                    {!!flags && (
                        <Text variant="label" tone={takeable ? 'lavender' : 'error'}>
                            {flags}
                        </Text>
                    )}
                </Column>
            </Touch>
            <IconButton
                icon="edit-2"
                label={t('data.mend.open', { name })}
                disabled={disabled}
                onPress={() => onMend(entry)}
            />
        </Inline>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { paddingRight: space.xs, borderRadius: radius.row, backgroundColor: palette.card },
    record: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
}));
