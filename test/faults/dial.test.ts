import { signedDeg } from '@/astronomy/angles';
import { jdUtFromClock } from '@/astronomy/calendar';
import { layOutDial } from '@/components/dial/dial-model';
import { castPositions } from '@/hamburg/cast';
import { BASE_POINTS, onRing } from '@/hamburg/points';

test('a crowd across 0° is drawn in its true order', () => {
    const points = onRing(
        castPositions({ jdUt: jdUtFromClock('2025-03-29T11:00:00'), lat: 48.85, lon: 2.35, timeUnknown: true }),
        'natal',
        BASE_POINTS,
    );
    const { glyphs } = layOutDial({ side: 374, dial: 360, rings: [{ id: 'natal', points }] });
    const rightToLeft = glyphs.filter(({ trueDeg }) => Math.abs(signedDeg(trueDeg)) < 15).sort((a, b) => b.x - a.x);
    expect(rightToLeft.map(({ point }) => point.key)).toEqual([
        'saturn',
        'node',
        'venus',
        'neptune',
        'vernalPoint',
        'mercury',
        'sun',
        'moon',
    ]);
});
