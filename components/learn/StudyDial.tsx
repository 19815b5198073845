import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Dial } from '@/components/dial/Dial';
import { layOutDial } from '@/components/dial/dial-model';
import type { Pointer } from '@/components/dial/pointer';
import type { DialIndex } from '@/hamburg/dial-index';
import { dialPositionDeg } from '@/hamburg/dials';
import type { Pattern } from '@/hamburg/pattern';
import { NATAL_RING, type DialPoint } from '@/hamburg/points';
import { DIAL_NAMES, pointName } from '@/i18n/format';
import { dialSize, space } from '@/theme';
import { degreeText } from './figures';

/** Leaves room for the question above it and the answers below. */
const SHARE_OF_HEIGHT = 0.44;

interface StudyDialProps {
    points: DialPoint[];
    index: DialIndex;
    pointer: Pointer;
    cuspsDeg?: readonly number[];
    selected?: Pattern;
}

/** The app's own dial in a lesson or a question. A tap on a glyph sends the pointer there. */
export function StudyDial({ points, index, pointer, cuspsDeg, selected }: StudyDialProps): ReactNode {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const { dial } = index;
    const room = Math.min(dialSize.largest, width - space.xxl, height * SHARE_OF_HEIGHT);
    const side = Math.floor(Math.max(dialSize.smallest, room));
    const places = points.map(({ key, lonDeg }) => `${pointName(t, key)} ${degreeText(dialPositionDeg(lonDeg, dial))}`);
    return (
        <Dial
            model={layOutDial({ side, dial, rings: [{ id: NATAL_RING, points }], cuspsDeg })}
            index={index}
            pointer={pointer}
            selected={selected}
            label={t('learn.dial', { dial: DIAL_NAMES[dial], places: places.join(', ') })}
            onTap={(glyph) => glyph && pointer.turnTo(glyph.point.lonDeg)}
        />
    );
}
