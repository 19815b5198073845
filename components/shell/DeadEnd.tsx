/** Whole screens for when the app cannot show what was asked for. */
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { space } from '@/theme';
import { Look } from './Look';
import type { Obstacle } from './use-startup';

interface DeadEndProps {
    reason: Obstacle | 'crash' | 'notFound' | 'chartGone';
    onRetry?: () => void;
    /** Offers the way back to the Charts tab. */
    homeward?: boolean;
}

export function DeadEnd({ reason, onRetry, homeward }: DeadEndProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerStyle={useStyles().page}>
            <EmptyState title={t(`shell.${reason}.title`)} text={t(`shell.${reason}.text`)}>
                {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
                {homeward && (
                    <Button
                        kind={onRetry ? 'second' : 'main'}
                        label={t('shell.toCharts')}
                        onPress={() => router.dismissTo('/')}
                    />
                )}
            </EmptyState>
        </ScrollView>
    );
}

export function NotFoundScreen(): ReactNode {
    return <DeadEnd reason="notFound" homeward />;
}

/** A screen crashed, and the app around it still stands. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
    return <DeadEnd reason="crash" onRetry={retry} homeward />;
}

/** The shell itself crashed, and took the settings with it. */
export function ShellCrash({ retry }: ErrorBoundaryProps): ReactNode {
    return (
        <Look>
            <DeadEnd reason="crash" onRetry={retry} />
        </Look>
    );
}

const useStyles = themedStyles((palette) => ({
    page: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.huge,
        backgroundColor: palette.page,
    },
}));
