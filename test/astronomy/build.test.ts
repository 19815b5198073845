import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { distanceDeg, wrapDeg } from '@/astronomy/angles';
import { SUN_GM } from '@/astronomy/constants';
import { integrator } from '@/astronomy/integrator';
import { keplerState } from '@/astronomy/kepler';
import { Series } from '@/astronomy/series';
import { norm, scale, subtract } from '@/astronomy/vectors';
import { fit } from '@/scripts/ephemeris/fit';
import { readDeltaT } from '@/scripts/ephemeris/sources';
import { anyJd, forAll } from './arbitraries';

test('a fitted longitude is read back within its tolerance, between the samples too', () => {
    const valueAt = (jd) => wrapDeg(jd / 3 + 5 * Math.sin(jd / 100));
    const series = new Series(fit({ valueAt, segmentDays: 1024, tolerance: 1e-5, isLongitude: true }));
    forAll(anyJd, (jd) => distanceDeg(series.valueAt(jd) - valueAt(jd)) < 1e-5);
});

test('a fit that cannot reach its tolerance is refused', () => {
    expect(() => fit({ valueAt: Math.sin, segmentDays: 4096, tolerance: 0.01 })).toThrow('too long');
});

test.each([8, -8])('the integrator follows an ellipse for two centuries in steps of %d days', (stepDays) => {
    const elements = { epoch: 2451545, a: 2.4, e: 0.26, i: 30, om: 40, w: 50, ma: 60 };
    const { position, velocity } = keplerState(elements, elements.epoch);
    const sunAlone = (state, acceleration) =>
        acceleration.set(scale(state.position, -SUN_GM / norm(state.position) ** 3));
    let state = { jdTt: elements.epoch, position: Float64Array.from(position), velocity: Float64Array.from(velocity) };
    const step = integrator(sunAlone, state, stepDays, 2);
    for (let taken = 0; taken < 9000; taken++) state = step();

    const exact = keplerState(elements, state.jdTt);
    expect(norm(subtract(state.position, exact.position))).toBeLessThan(1e-5);
    expect(norm(subtract(state.velocity, exact.velocity))).toBeLessThan(1e-7);
});

test('a source with another checksum is refused', () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'octant-'));
    writeFileSync(path.join(folder, 'delta-t.csv'), 'year,delta_t_seconds,basis\n1800,18,historical\n');
    expect(() => readDeltaT(folder)).toThrow('SHA-256');
    rmSync(folder, { recursive: true });
});
