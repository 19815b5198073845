import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/palette';
import { useEscape } from '@/hooks/use-escape';
import { durationMs, radius, size, space } from '@/theme';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

const TALLEST_SHARE = 0.88;
const MOTION = { duration: durationMs.normal };

interface SheetProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its content is drawn at the app's root, so it sees the app-wide
 * contexts only. Text boxes belong in a `Dialog` or on a screen, where the keyboard leaves them visible.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const sheet = useRef<BottomSheetModal>(null);
    useLayoutEffect(() => {
        const modal = sheet.current;
        // An open keyboard would cover the sheet.
        Keyboard.dismiss();
        modal?.present();
        // Left to itself, a sheet that is unmounted before it has begun to rise stays on the screen.
        return () => modal?.dismiss();
    }, []);
    useEscape(onClose);
    // A link in the sheet opens its screen underneath it.
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
    return (
        <BottomSheetModal
            ref={sheet}
            // An unmounted sheet still slides away and reports it; by then another may be open.
            onDismiss={() => sheet.current && onClose()}
            stackBehavior="push"
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={MOTION}
            maxDynamicContentSize={height * TALLEST_SHARE - insets.top}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - size.column) / 2) }}
        >
            <BottomSheetScrollView>
                <FocusedView
                    role="dialog"
                    aria-modal
                    onAccessibilityEscape={onClose}
                    aria-label={title}
                    style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
                >
                    <Inline>
                        <Text role="heading" aria-level={2} variant="title" fill>
                            {title}
                        </Text>
                        <IconButton icon="x" label={t('common.close')} onPress={onClose} raised />
                    </Inline>
                    {children}
                </FocusedView>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

/** In a browser, the Tab key goes on from the sheet while it is open, and afterwards from the control that opened it. */
function FocusedView(props: ViewProps): ReactNode {
    const view = useRef<View>(null);
    useLayoutEffect(() => {
        if (Platform.OS !== 'web') return;
        const content = view.current as unknown as HTMLElement;
        const opener = document.activeElement as HTMLElement;
        content.focus({ preventScroll: true });
        return () => {
            if (content.contains(document.activeElement)) opener.focus({ preventScroll: true });
        };
    }, []);
    return <View {...props} ref={view} tabIndex={-1} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            accessibilityLabel={t('common.dismiss')}
            accessibilityHint={t('common.close')}
            style={[props.style, styles.scrim]}
        />
    );
}

function Background(): ReactNode {
    return <View style={useStyles().background} />;
}

function Handle(): ReactNode {
    return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
    content: { gap: space.lg, paddingHorizontal: space.xl, outlineStyle: 'solid', outlineWidth: 0 },
    scrim: { backgroundColor: palette.scrim },
    background: {
        position: 'absolute',
        inset: 0,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        backgroundColor: palette.sheet,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: size.touch,
        height: space.xs,
        marginVertical: space.md,
        borderRadius: radius.pill,
        backgroundColor: palette.edge,
    },
}));
