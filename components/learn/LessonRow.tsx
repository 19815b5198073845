import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, Text, Touch } from '@/components/ui';
import type { LessonText } from '@/content/lessons';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space } from '@/theme';

interface LessonRowProps {
    number: number;
    text: LessonText;
    done: boolean;
    onPress: () => void;
}

export function LessonRow({ number, text: { title, lead }, done, onPress }: LessonRowProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Touch
            label={done ? t('learn.lesson.completed', { title }) : title}
            accessibilityHint={lead}
            onPress={onPress}
            style={styles.row}
        >
            <View style={[styles.disc, done && styles.done]}>
                {done ? (
                    <Icon name="check" tone="gold" />
                ) : (
                    <Text variant="name" tone="reading" maxFontSizeMultiplier={1.3}>
                        {number}
                    </Text>
                )}
            </View>
            <Column gap="none" fill>
                <Text variant="strong">{title}</Text>
                <Text variant="small" tone="quiet">
                    {lead}
                </Text>
            </Column>
            <Icon name="chevron-right" />
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    disc: {
        width: size.touch,
        height: size.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: size.line,
        borderColor: palette.chip,
    },
    done: { borderColor: palette.goldEdge, backgroundColor: palette.goldSoft },
}));
