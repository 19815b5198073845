import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/palette';
import { ToastContext, type ShowToast } from '@/contexts/toast';
import { durationMs, radius, size, space } from '@/theme';
import { Notice } from './Notice';

/** Shows what `useToast` is given. It stands under the header, where neither keyboard nor sheet can cover it. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [toast, setToast] = useState<{ text: string; kind: Parameters<ShowToast>[1] }>();
    const [show] = useState<ShowToast>(
        () =>
            (...[text, kind]: Parameters<ShowToast>) =>
                setToast({ text, kind }),
    );
    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(() => setToast(undefined), durationMs.toast);
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        <ToastContext value={show}>
            {children}
            {toast && (
                <View style={[styles.layer, { top: insets.top + size.header }]}>
                    <View style={styles.toast}>
                        <Notice {...toast} />
                    </View>
                </View>
            )}
        </ToastContext>
    );
}

const useStyles = themedStyles((palette) => ({
    layer: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
    toast: {
        width: '100%',
        maxWidth: size.dialog,
        borderRadius: radius.row,
        borderWidth: size.line,
        borderColor: palette.edge,
        boxShadow: `0 ${space.sm}px ${space.xl}px ${palette.scrim}`,
    },
}));
