/** The app's one kind of question. `Alert.alert` does nothing in a browser, so it stands on `Modal`. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface DialogProps {
    title: string;
    text?: string;
    confirmLabel: string;
    cancelLabel?: string;
    /** Confirming destroys something. */
    danger?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    /** Fields, when the question needs an answer. */
    children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
    title,
    text,
    confirmLabel,
    cancelLabel,
    danger,
    onConfirm,
    onCancel,
    children,
}: DialogProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Modal
            transparent
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onCancel}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
                    <View style={styles.dialog}>
                        <Text role="heading" aria-level={2} variant="name">
                            {title}
                        </Text>
                        {!!text && <Text tone="reading">{text}</Text>}
                        {children}
                        <Column gap="sm">
                            <Button kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={onConfirm} />
                            <Button kind="second" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
                        </Column>
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = themedStyles((palette) => ({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    centre: {
        flexGrow: 1,
        justifyContent: 'center',
        alignItems: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.huge,
    },
    dialog: {
        width: '100%',
        maxWidth: size.dialog,
        gap: space.lg,
        padding: space.xl,
        borderRadius: radius.card,
        backgroundColor: palette.card,
    },
}));
