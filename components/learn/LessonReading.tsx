/** A lesson's text, with the glyphs that it introduces. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithDictionary } from '@/components/dictionary/WithDictionary';
import { Card, Column, Inline, Text, Tile } from '@/components/ui';
import { HOUSES } from '@/content/headwords';
import { LESSON_TEXTS, type LessonKey } from '@/content/lessons';
import { POINT_TEXTS } from '@/content/points';
import { SIGNS } from '@/hamburg/degrees';
import { useLanguage } from '@/hooks/use-language';
import { pointName } from '@/i18n/format';
import type { GlyphName } from '@/theme';
import { POINTS_MET } from './course';
import { degreeText } from './figures';

export function LessonReading({ lessonKey }: { lessonKey: LessonKey }): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const { lead, paragraphs, rule } = LESSON_TEXTS[language][lessonKey];
    const points = POINTS_MET[lessonKey]?.map((key) => ({
        ...POINT_TEXTS[language][key],
        glyph: key,
        name: pointName(t, key),
    }));
    return (
        <Column gap="lg">
            <Text role="heading" aria-level={2} variant="title">
                {lead}
            </Text>
            {paragraphs.map((paragraph) => (
                <Text key={paragraph} tone="reading">
                    {paragraph}
                </Text>
            ))}
            <Card>
                <Column gap="xs">
                    <Text variant="capitals" tone="gold">
                        {t('learn.lesson.remember')}
                    </Text>
                    <Text variant="name">{rule}</Text>
                </Column>
            </Card>
            {points && <Glossary terms={points} />}
            {lessonKey === 'zodiac' && (
                <WithDictionary>
                    {({ texts }) => (
                        <Glossary
                            terms={SIGNS.map((sign, place) => ({
                                ...texts.sign[sign],
                                glyph: sign,
                                name: t('learn.lesson.signFrom', {
                                    sign: t(`names.sign.${sign}`),
                                    start: degreeText(place * 30),
                                }),
                            }))}
                        />
                    )}
                </WithDictionary>
            )}
            {lessonKey === 'houses' && (
                <WithDictionary>
                    {({ texts }) => (
                        <Glossary
                            terms={HOUSES.map((house) => ({
                                ...texts.house[house],
                                name: t('names.house', { house }),
                            }))}
                        />
                    )}
                </WithDictionary>
            )}
        </Column>
    );
}

function Glossary({ terms }: { terms: { glyph?: GlyphName; name: string; keywords: string[] }[] }): ReactNode {
    return (
        <Card>
            {terms.map(({ glyph, name, keywords }) => (
                <Inline key={name} gap="md">
                    {glyph && <Tile glyphs={[glyph]} />}
                    <Column gap="none" fill>
                        <Text variant="label">{name}</Text>
                        <Text variant="small" tone="reading">
                            {keywords.join(', ')}
                        </Text>
                    </Column>
                </Inline>
            ))}
        </Card>
    );
}
