/** The dial with everything that works it. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dial } from '@/components/dial/Dial';
import { layOutDial, type PlacedGlyph } from '@/components/dial/dial-model';
import { DialTrack } from '@/components/dial/DialTrack';
import { PointerControls } from '@/components/dial/PointerControls';
import { AngleBasis } from '@/components/reading/AngleBasis';
import { useSettings } from '@/contexts/settings';
import { pointPattern, type Pattern } from '@/hamburg/pattern';
import { AfterTheDial } from './AfterTheDial';
import { housesOnDial } from './chart-rings';
import { ChartNotices } from './ChartNotices';
import { OrbButton } from './OrbButton';
import { PointsButton } from './PointsButton';
import { Readout } from './Readout';
import { RingLegend } from './RingLegend';
import { Tooltip } from './Tooltip';
import { useSelection, useWorkspace } from './workspace-context';

export function DialDesk({ side }: { side: number }): ReactNode {
    const { view, changeView } = useWorkspace();
    return (
        <>
            <DialTrack value={view.dial} onChange={(dial) => changeView({ dial })} />
            <DialStage side={side} />
            <AfterTheDial>
                <UnderTheDial />
            </AfterTheDial>
        </>
    );
}

function UnderTheDial(): ReactNode {
    const { index, pointer } = useWorkspace();
    return (
        <>
            <RingLegend />
            <PointerControls pointer={pointer} index={index} />
            <Readout />
            <ChartNotices />
            <AngleBasis />
        </>
    );
}

function DialStage({ side }: { side: number }): ReactNode {
    const {
        view: { dial, houseView },
        horoscope,
        rings,
        index,
        pointer,
    } = useWorkspace();
    const { selected, select } = useSelection();
    const { tooltipOn } = useSettings();
    const [tapped, setTapped] = useState<Pattern>();
    const model = layOutDial({ side, dial, rings, ...housesOnDial(horoscope, houseView) });

    const onTap = (glyph?: PlacedGlyph): void => {
        const pattern = glyph && pointPattern(glyph.point);
        setTapped(pattern);
        select(pattern);
    };
    return (
        <View>
            <Dial model={model} index={index} pointer={pointer} selected={selected} onTap={onTap} />
            <View style={styles.start}>
                <OrbButton />
            </View>
            <View style={styles.end}>
                <PointsButton />
            </View>
            {tooltipOn && tapped && tapped === selected && (
                <Tooltip model={model} pointId={tapped.points[0].id} onClose={() => setTapped(undefined)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    start: { position: 'absolute', left: 0 },
    end: { position: 'absolute', right: 0 },
});
