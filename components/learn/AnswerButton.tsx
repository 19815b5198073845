import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, Icon, Inline, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { radius, size, space, tint } from '@/theme';
import type { Answer } from './question';

/** From this many characters, an answer is a paragraph and is set smaller. */
const LONG_TEXT = 90;
const MARKS = { right: { name: 'check', tone: 'success' }, wrong: { name: 'x', tone: 'error' } } as const;

interface AnswerButtonProps {
    answer: Answer;
    chosen: boolean;
    /** Once the question is answered: the right choice, and the chosen one if it was wrong. */
    mark?: keyof typeof MARKS;
    onPress: () => void;
}

export function AnswerButton({ answer: { text, glyphs = [] }, chosen, mark, onPress }: AnswerButtonProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Touch
            role="radio"
            aria-checked={chosen}
            label={mark ? t(`quiz.marked.${mark}`, { text }) : text}
            onPress={onPress}
            style={[styles.answer, mark && styles[mark]]}
        >
            {glyphs.length > 0 && (
                <Inline gap="none">
                    {glyphs.map((name) => (
                        <Glyph key={name} name={name} />
                    ))}
                </Inline>
            )}
            <Text variant={text.length < LONG_TEXT ? 'body' : 'small'} fill>
                {text}
            </Text>
            <Icon {...(mark ? MARKS[mark] : { name: 'circle' })} />
        </Touch>
    );
}

const useStyles = themedStyles((palette) => ({
    answer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.row,
        borderWidth: size.line,
        borderColor: palette.hairline,
        backgroundColor: palette.sheet,
    },
    right: { borderColor: palette.success, backgroundColor: tint(palette.success) },
    wrong: { borderColor: palette.error, backgroundColor: tint(palette.error) },
}));
