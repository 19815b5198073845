import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialFace } from '@/components/dial/DialFace';
import { Card, Column, Text } from '@/components/ui';
import { PaletteContext } from '@/contexts/palette';
import { DAY, dialSize } from '@/theme';
import { captionLines, sharedDial, type SharedChart } from './shared-chart';

/** The dial as the files hold it: on white, whatever the app's palette. */
export function PaperPreview({ shared }: { shared: SharedChart }): ReactNode {
    const { t } = useTranslation();
    return (
        <PaletteContext value={DAY}>
            <Card>
                <Text variant="caption" tone="quiet" centred>
                    {captionLines(t, shared).join('\n')}
                </Text>
                <Column accessible role="img" aria-label={t('share.preview')} centred>
                    <DialFace model={sharedDial(shared, dialSize.smallest)} />
                </Column>
            </Card>
        </PaletteContext>
    );
}
