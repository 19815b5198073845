/** What a chart opens with until it has a view of its own. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrbDialog } from '@/components/chart/OrbDialog';
import { PointToggles } from '@/components/chart/PointToggles';
import { Card, Column, Divider, LinkRow, Sheet, Text, Track } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { formatOrb } from '@/hamburg/degrees';
import { DIALS, orbScale } from '@/hamburg/dials';
import { OPTIONAL_POINTS } from '@/hamburg/points';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { DIAL_NAMES, pointName } from '@/i18n/format';

export function DefaultsCard(): ReactNode {
    const { t } = useTranslation();
    const { defaultDial, defaultOrb, defaultOptional } = useSettings();
    const change = useChangeSettings();
    const [editing, setEditing] = useState<'orb' | 'bodies'>();
    const close = (): void => setEditing(undefined);
    return (
        <Card label={t('settings.defaults.label')}>
            <Column gap="sm">
                <Text variant="label" tone="reading">
                    {t('settings.defaults.dial')}
                </Text>
                <Track
                    label={t('settings.defaults.dial')}
                    options={DIALS.map((value) => ({ value, label: DIAL_NAMES[value] }))}
                    value={defaultDial}
                    onChange={(dial) => change({ defaultDial: dial })}
                />
            </Column>
            <Divider />
            <LinkRow
                icon="target"
                label={t('settings.defaults.orb')}
                detail={t('settings.defaults.orbOnDial', {
                    orb: formatOrb(defaultOrb * orbScale(defaultDial)),
                    dial: DIAL_NAMES[defaultDial],
                })}
                onPress={() => setEditing('orb')}
            />
            <LinkRow
                icon="eye"
                label={t('settings.defaults.bodies')}
                detail={defaultOptional.map((key) => pointName(t, key)).join(', ') || t('dial.points.none')}
                onPress={() => setEditing('bodies')}
            />
            {editing === 'orb' && (
                <OrbDialog
                    dial={defaultDial}
                    orbDeg={defaultOrb}
                    onApply={(orbDeg) => change({ defaultOrb: orbDeg })}
                    onClose={close}
                />
            )}
            {editing === 'bodies' && (
                <Sheet title={t('settings.defaults.bodies')} onClose={close}>
                    <PointToggles
                        offered={OPTIONAL_POINTS}
                        chosen={defaultOptional}
                        onChange={(keys) => change({ defaultOptional: keys })}
                    />
                </Sheet>
            )}
        </Card>
    );
}
