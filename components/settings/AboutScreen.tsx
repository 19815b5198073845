import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, EmptyState, Screen, Text } from '@/components/ui';
import { APP_VERSION } from '@/services/version';

const SECTIONS = ['privacy', 'texts', 'credits'] as const;

export function AboutScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('about.title')}>
            <EmptyState title={t('common.appName')} text={t('about.version', { version: APP_VERSION })} />
            {SECTIONS.map((section) => (
                <Card key={section} label={t(`about.${section}.label`)}>
                    {t(`about.${section}.parts`, { returnObjects: true }).map(({ title, text }) => (
                        <Column key={title} gap="none">
                            <Text variant="strong">{title}</Text>
                            <Text variant="small" tone="reading" selectable>
                                {text}
                            </Text>
                        </Column>
                    ))}
                </Card>
            ))}
        </Screen>
    );
}
