import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TooltipCard } from '@/components/chart/Tooltip';
import { Card, Choice, SwitchRow } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { pointName } from '@/i18n/format';
import { LANGUAGES, THEME_CHOICES, TOOLTIP_SIZES } from '@/records/settings';

const LANGUAGE_CHOICES = [...LANGUAGES, 'device'] as const;

export function AppearanceCard(): ReactNode {
    const { t } = useTranslation();
    const { lang, theme } = useSettings();
    const change = useChangeSettings();
    return (
        <Card label={t('settings.appearance')}>
            <Choice
                label={t('settings.language.label')}
                options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
                value={lang ?? 'device'}
                onChange={(chosen) => change({ lang: chosen === 'device' ? undefined : chosen })}
            />
            <Choice
                label={t('settings.theme.label')}
                options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
                value={theme}
                onChange={(chosen) => change({ theme: chosen })}
            />
        </Card>
    );
}

export function TooltipsCard(): ReactNode {
    const { t } = useTranslation();
    const { tooltipOn, tooltipSize } = useSettings();
    const change = useChangeSettings();
    return (
        <Card label={t('settings.tooltips.label')}>
            <SwitchRow
                label={t('settings.tooltips.on')}
                detail={t('settings.tooltips.detail')}
                value={tooltipOn}
                onChange={(on) => change({ tooltipOn: on })}
            />
            {tooltipOn && (
                <>
                    <Choice
                        label={t('settings.tooltips.size')}
                        options={TOOLTIP_SIZES.map((value) => ({ value, label: t(`settings.tooltips.${value}`) }))}
                        value={tooltipSize}
                        onChange={(chosen) => change({ tooltipSize: chosen })}
                    />
                    <TooltipCard
                        role="group"
                        aria-label={t('settings.tooltips.preview')}
                        point={{ key: 'vernalPoint', lonDeg: 0 }}
                        name={pointName(t, 'vernalPoint')}
                    />
                </>
            )}
        </Card>
    );
}
