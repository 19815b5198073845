/** What a question shows: a glyph, a name, a text or a dial. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePointer } from '@/components/dial/pointer';
import { Card, Column, Glyph, Inline, Text } from '@/components/ui';
import { indexDial } from '@/hamburg/dial-index';
import { makePattern } from '@/hamburg/pattern';
import { size, space } from '@/theme';
import { degreeText } from './figures';
import { STUDY_ORB_DEG } from './lesson-tasks';
import type { Cue, DialCue } from './question';
import { StudyDial } from './StudyDial';

/** The longest title, in characters, that is still set large. */
const SHORT_TITLE = 24;

export function QuestionCue({ cue, answered }: { cue: Cue; answered: boolean }): ReactNode {
    const { glyphs, title, text, dial } = cue;
    if (dial) return <StillDial {...dial} answered={answered} />;
    return (
        <Card testID="cue" style={!text && styles.airy}>
            {glyphs && (
                <Inline centred>
                    {glyphs.map((name, place) => (
                        <Glyph key={place} name={name} size={title ? size.touch : size.emblem} />
                    ))}
                </Inline>
            )}
            {!!title && (
                <Text variant={title.length > SHORT_TITLE ? 'name' : 'title'} centred>
                    {title}
                </Text>
            )}
            {!!text && <Text>{text}</Text>}
        </Card>
    );
}

function StillDial({ points, pointerDeg, pair, guided, answered }: DialCue & { answered: boolean }): ReactNode {
    const { t } = useTranslation();
    const pointer = usePointer(pointerDeg);
    // A dial draws chords only between the points of its index.
    const index = indexDial(guided || answered ? points : [], { dial: 90, orbDeg: STUDY_ORB_DEG });
    return (
        <Column gap="xs" style={styles.still}>
            <StudyDial
                points={points}
                index={index}
                pointer={pointer}
                selected={answered ? makePattern('pair', pair, 0, pointerDeg) : undefined}
            />
            <Text variant="caption" tone="quiet" centred>
                {t('quiz.pointerAt', { place: degreeText(pointerDeg) })}
            </Text>
        </Column>
    );
}

const styles = StyleSheet.create({ airy: { paddingVertical: space.xl }, still: { pointerEvents: 'none' } });
