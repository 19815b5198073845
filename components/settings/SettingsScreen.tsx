/** The control panel. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Card, Divider, Headline, LinkRow, Screen, SwitchRow, Text } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { AppearanceCard, TooltipsCard } from './AppearanceCards';
import { DefaultsCard } from './DefaultsCard';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const settings = useSettings();
    const place = useDefaultPlace();
    const change = useChangeSettings();
    return (
        <Screen help={t('settings.help', { returnObjects: true })}>
            <Headline title={t('shell.tabs.settings')} lead={t('settings.lead')} />
            <AppearanceCard />
            <TooltipsCard />
            <DefaultsCard />
            <Card label={t('settings.location.label')}>
                <PlacePicker
                    label={t('settings.location.default')}
                    value={place}
                    onChange={(defaultPlace) => change({ defaultPlace })}
                />
                <Text variant="small" tone="quiet">
                    {t(settings.defaultPlace ? 'settings.location.use' : 'settings.location.suggested')}
                </Text>
            </Card>
            <Card label={t('settings.method.label')}>
                <SwitchRow
                    label={t('settings.method.trueNode')}
                    detail={t('settings.method.trueNodeDetail')}
                    value={settings.trueNode}
                    onChange={(trueNode) => change({ trueNode })}
                />
                <Divider />
                <SwitchRow
                    label={t('settings.method.brummund')}
                    detail={t('settings.method.brummundDetail')}
                    value={settings.brummund}
                    onChange={(brummund) => change({ brummund })}
                />
            </Card>
            <Card label={t('settings.data')}>
                <LinkRow
                    icon="archive"
                    label={t('data.backup.title')}
                    detail={t('data.backup.detail')}
                    onPress={() => router.navigate('/backup')}
                />
                <LinkRow
                    icon="download"
                    label={t('data.import.title')}
                    detail={t('data.import.detail')}
                    onPress={() => router.navigate('/import')}
                />
                <LinkRow
                    icon="info"
                    label={t('about.title')}
                    detail={t('about.detail')}
                    onPress={() => router.navigate('/about')}
                />
            </Card>
        </Screen>
    );
}
