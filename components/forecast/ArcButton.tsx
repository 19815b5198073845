/** Shows the arc in force. It leads to the arc's choices or, for a chart with no birth, to typing it. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/chart/workspace-context';
import { TypedField } from '@/components/form/TypedField';
import { useTyped } from '@/components/form/use-typed';
import { Dialog, Text, Touch } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { formatAngle } from '@/hamburg/degrees';
import { withRing } from '@/hamburg/moving-rings';
import type { ArcFactor } from '@/hamburg/solar-arc';
import { isCastFromMoment } from '@/records/chart';
import { LIMITS } from '@/records/limits';
import { readAngle } from '@/records/read-angle';
import { radius, space } from '@/theme';
import { useForecast } from './use-forecast-state';

const FACTOR_MARKS: Record<ArcFactor, string> = {
    1: '',
    '-1': ' × −1',
    0.5: ' × ½',
    '-0.5': ' × −½',
    2: ' × 2',
    '-2': ' × −2',
};

export function ArcButton({ onChoose }: { onChoose: () => void }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { chart } = useWorkspace();
    const { wholeArcDeg, arcFactor } = useForecast();
    const [typing, setTyping] = useState(false);
    const name = t('forecast.arc.short') + FACTOR_MARKS[arcFactor];
    const arc = formatAngle(wholeArcDeg * arcFactor);
    return (
        <>
            <Touch
                label={`${name}, ${arc}`}
                onPress={isCastFromMoment(chart) ? onChoose : () => setTyping(true)}
                style={styles.button}
            >
                <Text variant="caption" tone="reading" maxFontSizeMultiplier={1.2}>
                    {name}
                </Text>
                <Text variant="figure" tone="gold" maxFontSizeMultiplier={1.2}>
                    {arc}
                </Text>
            </Touch>
            {typing && <ArcDialog onClose={() => setTyping(false)} />}
        </>
    );
}

function ArcDialog({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { typedArcDeg, shownRings, change } = useForecast();
    const arc = useTyped(typedArcDeg, (text) => readAngle(text, LIMITS.longitudeDeg), formatAngle);
    const apply = (): void => {
        const arcDeg = arc.check();
        if (arcDeg === undefined) return;
        change({ typedArcDeg: arcDeg, shownRings: withRing(shownRings, 'directed') });
        onClose();
    };
    return (
        <Dialog
            title={t('forecast.arc.title')}
            text={t('forecast.arc.typed')}
            confirmLabel={t('common.apply')}
            onConfirm={apply}
            onCancel={onClose}
        >
            <TypedField
                field={arc}
                label={t('forecast.arc.short')}
                error={arc.shownProblem && t('dial.badDegree')}
                onSubmitEditing={apply}
                selectTextOnFocus
            />
        </Dialog>
    );
}

const useStyles = themedStyles((palette) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.row,
        backgroundColor: palette.raised,
    },
}));
