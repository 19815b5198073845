import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DialFace } from '@/components/dial/DialFace';
import { Card, Text } from '@/components/ui';
import { PaletteContext } from '@/contexts/palette';
import { DAY, dialSize } from '@/theme';
import { captionLines, sharedDial, SIDE, type SharedChart } from './shared-chart';

/** The dial as the files hold it: on white, whatever the app's palette. */
export function PaperPreview({ shared }: { shared: SharedChart }): ReactNode {
    const { t } = useTranslation();
    return (
        <PaletteContext value={DAY}>
            <Card>
                <Text variant="caption" tone="quiet" centred>
                    {captionLines(t, shared).join('\n')}
                </Text>
                <View accessible role="img" aria-label={t('share.preview')} style={styles.thumbnail}>
                    <View style={styles.reduced}>
                        <DialFace model={sharedDial(shared)} />
                    </View>
                </View>
            </Card>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    thumbnail: { width: dialSize.smallest, height: dialSize.smallest, alignSelf: 'center', overflow: 'hidden' },
    reduced: {
        width: SIDE,
        height: SIDE,
        transformOrigin: 'top left',
        transform: [{ scale: dialSize.smallest / SIDE }],
    },
});
