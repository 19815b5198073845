/** Carries any number of bodies through time: the solar system when the tables are built, a small body on the phone. */

/** The coordinates of all the bodies, one after another. */
export interface SystemState {
    jdTt: number;
    position: Float64Array;
    velocity: Float64Array;
}

/** Writes the acceleration of each coordinate. */
export type Force = (state: SystemState, acceleration: Float64Array) => void;

const ORDER = 10;

/** Weights of the acceleration's backward differences: Adams and Bashforth's, and from them Störmer's. */
const ADAMS: number[] = [];
for (let k = 0; k <= ORDER; k++) ADAMS.push(ADAMS.reduce((rest, weight, j) => rest - weight / (k + 1 - j), 1));
const STRIDE_WEIGHTS = Float64Array.from({ length: ORDER }, (_, k) => (1 - k) * (ADAMS[k] - (ADAMS[k - 1] ?? 0)));
const VELOCITY_WEIGHTS = Float64Array.from({ length: ORDER }, (_, k) => (k + 1) * ADAMS[k + 1] - k * ADAMS[k]);

/** The classical Runge-Kutta stages: how far into the step each looks, and what it counts for. */
const STAGES = [
    { reach: 0, weight: 1 / 6 },
    { reach: 1 / 2, weight: 1 / 3 },
    { reach: 1 / 2, weight: 1 / 3 },
    { reach: 1, weight: 1 / 6 },
];

function moved(state: SystemState, velocity: Float64Array, acceleration: Float64Array, days: number): SystemState {
    return {
        jdTt: state.jdTt + days,
        position: state.position.map((value, index) => value + days * velocity[index]),
        velocity: state.velocity.map((value, index) => value + days * acceleration[index]),
    };
}

/** Crosses a short time in several Runge-Kutta steps. It is slow, but needs no past. */
export function rungeKutta(force: Force, start: SystemState, days: number, steps: number): SystemState {
    const acceleration = new Float64Array(start.position.length);
    let state = start;
    for (let step = 0; step < steps; step++) {
        const before = state;
        let trial = state;
        for (const { reach, weight } of STAGES) {
            trial = moved(before, trial.velocity, acceleration, (reach * days) / steps);
            force(trial, acceleration);
            state = moved(state, trial.velocity, acceleration, (weight * days) / steps);
        }
    }
    return { ...state, jdTt: start.jdTt + days };
}

/**
 * Störmer's multistep method, which asks for the force once a step. Each call of the result takes one step, backwards
 * if `stepDays` is negative, and returns a state that the next call overwrites. Until the method has enough of a past,
 * each step is made of `startingSteps` Runge-Kutta steps.
 */
export function integrator(
    force: Force,
    start: SystemState,
    stepDays: number,
    startingSteps: number,
): () => SystemState {
    const size = start.position.length;
    const acceleration = new Float64Array(size);
    const differences = new Float64Array(size * ORDER);
    const stride = new Float64Array(size);
    const state = { jdTt: start.jdTt, position: start.position.slice(), velocity: start.velocity.slice() };
    let exact = start;
    let taken = 0;

    return () => {
        const { position, velocity } = state;
        force(state, acceleration);
        for (let index = 0, cell = 0; index < size; index++) {
            let difference = acceleration[index];
            let strideSum = 0;
            let velocitySum = 0;
            for (let k = 0; k < ORDER; k++, cell++) {
                strideSum += STRIDE_WEIGHTS[k] * difference;
                velocitySum += VELOCITY_WEIGHTS[k] * difference;
                const higher = difference - differences[cell];
                differences[cell] = difference;
                difference = higher;
            }
            stride[index] += stepDays * stepDays * strideSum;
            position[index] += stride[index];
            velocity[index] = stride[index] / stepDays + stepDays * velocitySum;
        }
        state.jdTt += stepDays;

        if (++taken < ORDER) {
            const before = exact.position;
            exact = rungeKutta(force, exact, stepDays, startingSteps);
            stride.set(exact.position.map((value, index) => value - before[index]));
            position.set(exact.position);
            velocity.set(exact.velocity);
        }
        return state;
    };
}
