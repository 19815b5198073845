/** The tracks that the tables are fitted to. */
import { Track, TRACK_END_JD, TRACK_START_JD } from '@/astronomy/track';
import { scale, subtract, type StateVector, type Vector } from '@/astronomy/vectors';

/** The polynomial through this many days follows the Moon and Mercury to about 0.001″. */
const POINTS = 16;
const DIFFERENCE_DAYS = 1 / 64;

export const emptyDailyTrack = (): Track => new Track(1, POINTS);

export function sampleDaily(positionAt: (jdTt: number) => Vector): Track {
    const track = emptyDailyTrack();
    for (let jdTt = TRACK_START_JD; jdTt <= TRACK_END_JD; jdTt++) track.record(jdTt, positionAt(jdTt));
    return track;
}

export function stateOn({ positionAt }: Track, jdTt: number): StateVector {
    const change = subtract(positionAt(jdTt + DIFFERENCE_DAYS), positionAt(jdTt - DIFFERENCE_DAYS));
    return { position: positionAt(jdTt), velocity: scale(change, 1 / (2 * DIFFERENCE_DAYS)) };
}
