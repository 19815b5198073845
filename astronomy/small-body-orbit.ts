/** A small body's path, carried from the epoch of its elements under the planets' pull, as far as it is asked for. */
import { signedDeg, wrapDeg } from './angles';
import { apparentVector } from './apparent';
import type { Motion, OrbitalElements } from './bodies';
import { DateOutOfRangeError } from './calendar';
import { nutationDeg } from './earth-orientation';
import { EARTH_ORBIT } from './heliocentric';
import { integrator, rungeKutta, type SystemState } from './integrator';
import { keplerState } from './kepler';
import { GRID_DAYS, planetaryPull, sunPositionAt, sunVelocityAt } from './planetary-pull';
import { TABLES_SPAN_DAYS, TABLES_START_JD } from './series';
import { Track } from './track';
import { addScaled, lonDegOf, subtract, vectorAt } from './vectors';

/** A body that stays well beyond Jupiter turns slowly enough for longer steps. */
const DISTANT_PERIHELION_AU = 7;
const DISTANT_STEP_DAYS = 4 * GRID_DAYS;

const RUNGE_KUTTA_STEPS = 2;
const INTERPOLATION_POINTS = 6;
const SPEED_INTERVAL_DAYS = 1 / 64;

/** A few milliseconds without a JIT. */
const STEPS_PER_SLICE = 64;

/** One end of what has been computed, and the means to push it one step further. */
interface Frontier {
    jdTt: number;
    step: () => SystemState;
}

/** Barycentric, at the step nearest the elements' epoch. */
function startingState(elements: OrbitalElements, stepDays: number): SystemState {
    const { epoch } = elements;
    const { position, velocity } = keplerState(elements, epoch);
    const atEpoch = {
        jdTt: epoch,
        position: Float64Array.from(addScaled(position, sunPositionAt(epoch), 1)),
        velocity: Float64Array.from(addScaled(velocity, sunVelocityAt(epoch), 1)),
    };
    const nearestJd = TABLES_START_JD + stepDays * Math.round((epoch - TABLES_START_JD) / stepDays);
    return rungeKutta(planetaryPull, atEpoch, nearestJd - epoch, RUNGE_KUTTA_STEPS);
}

/** Keep one for each set of elements: it remembers all that it has computed. */
export class SmallBodyOrbit {
    private readonly track: Track;
    /** How far the track must extend on each side of an instant, for interpolation and light time. */
    private readonly marginDays: number;
    private readonly past: Frontier;
    private readonly future: Frontier;

    /** Throws a `RangeError` unless the elements describe an ellipse, at an epoch within the tables. */
    constructor(elements: OrbitalElements) {
        const { a, e } = elements;
        if (!(a > 0 && e >= 0 && e < 1)) throw new RangeError(`No ellipse has a = ${a} and e = ${e}`);
        const stepDays = a * (1 - e) > DISTANT_PERIHELION_AU ? DISTANT_STEP_DAYS : GRID_DAYS;
        const start = startingState(elements, stepDays);
        this.track = new Track(stepDays, INTERPOLATION_POINTS);
        this.marginDays = stepDays * (INTERPOLATION_POINTS / 2 + 1);
        this.past = { jdTt: start.jdTt, step: integrator(planetaryPull, start, -stepDays, RUNGE_KUTTA_STEPS) };
        this.future = { jdTt: start.jdTt, step: integrator(planetaryPull, start, stepDays, RUNGE_KUTTA_STEPS) };
        this.record(start);
    }

    /** Whether this instant can be answered at once. So can all that lie between two such instants. */
    covers(jdTt: number): boolean {
        return jdTt - this.marginDays >= this.past.jdTt && jdTt + this.marginDays <= this.future.jdTt;
    }

    /** Computes up to an instant, yielding after each short slice. Several may be under way, and any may be dropped. */
    *advanceTo(jdTt: number): Generator<void, void> {
        while (!this.extendTowards(jdTt, STEPS_PER_SLICE)) yield;
    }

    /** Apparent, of date. Where the orbit has not been advanced yet, this does so first, without a pause. */
    longitudeDeg(jdTt: number): number {
        this.extendTowards(jdTt, Infinity);
        const seen = apparentVector(this.track.positionAt, EARTH_ORBIT.stateAt(jdTt), jdTt);
        return wrapDeg(lonDegOf(seen) + nutationDeg(jdTt));
    }

    motionAt(jdTt: number): Motion {
        const changeDeg = this.longitudeDeg(jdTt + SPEED_INTERVAL_DAYS) - this.longitudeDeg(jdTt - SPEED_INTERVAL_DAYS);
        return { lonDeg: this.longitudeDeg(jdTt), speedDegPerDay: signedDeg(changeDeg) / (2 * SPEED_INTERVAL_DAYS) };
    }

    /** Takes at most so many steps, and tells whether the instant is then covered. */
    private extendTowards(jdTt: number, steps: number): boolean {
        const { marginDays, past, future } = this;
        const daysToEdge = Math.min(jdTt - TABLES_START_JD, TABLES_START_JD + TABLES_SPAN_DAYS - jdTt);
        if (!(daysToEdge > 2 * marginDays)) throw new DateOutOfRangeError();
        for (let taken = 0; !this.covers(jdTt); taken++) {
            if (taken === steps) return false;
            const frontier = jdTt - marginDays < past.jdTt ? past : future;
            const state = frontier.step();
            this.record(state);
            frontier.jdTt = state.jdTt;
        }
        return true;
    }

    private record({ jdTt, position }: SystemState): void {
        this.track.record(jdTt, subtract(vectorAt(position, 0), sunPositionAt(jdTt)));
    }
}
