/** One topic in the open chart: its occupied formulas with their occupants, then the others. */
import { useRouter } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { spellOut } from '@/components/form/typed-formula';
import { PatternRow } from '@/components/reading/PatternRow';
import { Column, Heading, IconButton, Inline, ResultRow, Text } from '@/components/ui';
import type { Topic } from '@/content/dictionary';
import { formatWithin } from '@/hamburg/degrees';
import { formulaKey } from '@/hamburg/formula';
import { FormulaMeaning } from './FormulaMeaning';
import { entryHref } from './links';
import { isOccupied, readTopicFormula, type TopicFormula } from './topic-reading';

interface TopicInChartProps {
    topic: Topic;
    /** The ring that the formulas' points are taken from. */
    ring: string;
    onClose: () => void;
}

export function TopicInChart({ topic: { key, name, formulas }, ring, onClose }: TopicInChartProps): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { index } = useWorkspace();
    const readings = formulas.map((formula) => readTopicFormula(index, formula, ring));
    const occupied = readings.filter(isOccupied);
    const vacant = readings.filter((reading) => !isOccupied(reading));
    return (
        <Column gap="sm">
            <Inline gap="md">
                <IconButton icon="chevron-left" label={t('dictionary.topics.all')} onPress={onClose} raised />
                <Column gap="none" fill>
                    <Text role="heading" aria-level={2} variant="name">
                        {name}
                    </Text>
                    <Text variant="small" tone={occupied.length > 0 ? 'gold' : 'quiet'}>
                        {t('dictionary.topics.occupied', { count: occupied.length, total: formulas.length })}
                    </Text>
                </Column>
                <IconButton
                    icon="book-open"
                    label={t('dictionary.open', { title: name })}
                    onPress={() => router.navigate(entryHref({ type: 'topic', key }))}
                />
            </Inline>
            {occupied.map(({ formula, patterns }) => (
                <Fragment key={formulaKey(formula)}>
                    <Heading>{spellOut(t, { formula })}</Heading>
                    {patterns.map((pattern) => (
                        <PatternRow key={pattern.id} pattern={pattern} />
                    ))}
                </Fragment>
            ))}
            {vacant.length > 0 && <Heading>{t('dictionary.topics.vacant')}</Heading>}
            {vacant.map((reading) => (
                <VacantRow key={formulaKey(reading.formula)} {...reading} />
            ))}
            <Text variant="caption" tone="quiet">
                {t('dictionary.topics.rule')}
            </Text>
        </Column>
    );
}

function VacantRow({ formula, lonDeg }: TopicFormula): ReactNode {
    const { t } = useTranslation();
    const { view, pointer } = useWorkspace();
    const [unfolded, setUnfolded] = useState(false);
    const toggle = (): void => {
        setUnfolded(!unfolded);
        if (!unfolded && lonDeg !== undefined) pointer.turnTo(lonDeg);
    };
    return (
        <ResultRow
            glyphs={formula.terms.map(({ key }) => key)}
            title={spellOut(t, { formula })}
            detail={
                lonDeg === undefined
                    ? t('dictionary.topics.missingPoint')
                    : t('dial.onDial', { position: formatWithin(lonDeg, view.dial, 'minute') })
            }
            unfolded={unfolded}
            onPress={toggle}
        >
            <FormulaMeaning formula={formula} />
        </ResultRow>
    );
}
