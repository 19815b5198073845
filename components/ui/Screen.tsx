/** The frame of every screen: safe areas, the header, room for the keyboard, and a body that scrolls. */
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/palette';
import { size, space } from '@/theme';
import { Emblem } from './Emblem';
import { HelpButton, type Help } from './HelpButton';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { pageStyles } from './page-styles';
import { PageScroll } from './PageScroll';
import { StarField } from './StarField';
import { Text } from './Text';

interface ScreenProps {
    /** With a title, a back arrow and a compact heading. Without, a tab's brand row: open its body with a `Headline`. */
    title?: string;
    subtitle?: string;
    help?: Help;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** Stays under the body and above the keyboard: the main button of a form. */
    footer?: ReactNode;
    /** False when the body scrolls by itself, as a `List` does. */
    scroll?: boolean;
    /** No star field: for screens with a dial. */
    plain?: boolean;
    children: ReactNode;
}

export function Screen({
    title,
    subtitle,
    help,
    actions,
    footer,
    scroll = true,
    plain,
    children,
}: ScreenProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const tab = title === undefined;
    return (
        <View
            style={[
                styles.screen,
                {
                    paddingTop: insets.top,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                    paddingBottom: tab ? 0 : insets.bottom,
                },
            ]}
        >
            {!plain && <StarField />}
            <View style={[styles.header, tab && styles.brandRow]}>
                {tab ? <Brand /> : <BackAndTitle title={title} subtitle={subtitle} />}
                {actions}
                {help && <HelpButton help={help} />}
            </View>
            <KeyboardAvoidingView behavior="padding" style={styles.body}>
                {scroll ? (
                    <PageScroll style={[pageStyles[tab ? 'tab' : 'data'], styles.stack]}>{children}</PageScroll>
                ) : (
                    children
                )}
                {footer && <View style={[pageStyles.data, styles.footer]}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

function Brand(): ReactNode {
    const { t } = useTranslation();
    return (
        <Inline fill>
            <Emblem small />
            <Text variant="name" tone="gold">
                {t('common.appName')}
            </Text>
        </Inline>
    );
}

function BackAndTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    return (
        <Inline gap="xs" fill>
            <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
            />
            <Column gap="none" fill>
                <Text role="heading" variant="name" numberOfLines={1}>
                    {title}
                </Text>
                {!!subtitle && (
                    <Text variant="caption" tone="quiet" numberOfLines={1}>
                        {subtitle}
                    </Text>
                )}
            </Column>
        </Inline>
    );
}

const useStyles = themedStyles((palette) => ({
    screen: { flex: 1, backgroundColor: palette.page },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.xs },
    brandRow: { paddingLeft: space.xl, paddingRight: space.md },
    body: { flex: 1 },
    stack: { gap: space.lg },
    footer: { gap: space.sm, paddingBottom: space.md },
}));
