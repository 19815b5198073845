import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Panel } from '@/components/chart/workspace-context';
import { Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { size, space } from '@/theme';

/** The views of one sub-tab, under underlined words: quieter than the sub-tabs above and the filters below. */
export function ViewSwitch({ views }: { views: readonly Omit<Panel, 'key'>[] }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [shown, setShown] = useState(views[0]);
    return (
        <>
            <View role="radiogroup" aria-label={t('reading.view')} style={styles.views}>
                {views.map((view) => (
                    <Touch
                        key={view.labelKey}
                        role="radio"
                        label={t(view.labelKey)}
                        aria-checked={view === shown}
                        onPress={() => setShown(view)}
                        style={[styles.view, view === shown && styles.chosen]}
                    >
                        <Text variant="label" tone={view === shown ? 'text' : 'quiet'} centred>
                            {t(view.labelKey)}
                        </Text>
                    </Touch>
                ))}
            </View>
            <shown.Component />
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    views: { flexDirection: 'row', marginBottom: space.sm },
    view: { flex: 1, justifyContent: 'center', borderBottomWidth: size.boldLine, borderBottomColor: palette.hairline },
    chosen: { borderBottomColor: palette.lavender },
}));
