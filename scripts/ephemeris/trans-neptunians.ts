/** The eight hypothetical planets of the Hamburg School, on unperturbed orbits about the Sun. */
import { precessToDate } from '@/astronomy/apparent';
import type { OrbitalElements, TRANS_NEPTUNIANS } from '@/astronomy/bodies';
import { keplerState } from '@/astronomy/kepler';
import { dot, type Vector } from '@/astronomy/vectors';

type TransNeptunian = (typeof TRANS_NEPTUNIANS)[number];

/** The epoch of the elements, and their equinox. */
const J1900_JD = 2415020;

/** Alfred Witte's and Friedrich Sieggrün's elements, as James Neely refined them. */
const ELEMENTS: Record<TransNeptunian, Omit<OrbitalElements, 'epoch'>> = {
    cupido: { ma: 163.7409, a: 40.99837, e: 0.0046, w: 171.4333, om: 129.8325, i: 1.0833 },
    hades: { ma: 27.6496, a: 50.66744, e: 0.00245, w: 148.1796, om: 161.3339, i: 1.05 },
    zeus: { ma: 165.1232, a: 59.21436, e: 0.0012, w: 299.044, om: 0, i: 0 },
    kronos: { ma: 169.0193, a: 64.8169, e: 0.00305, w: 208.8801, om: 0, i: 0 },
    apollon: { ma: 138.0533, a: 70.29949, e: 0, w: 0, om: 0, i: 0 },
    admetos: { ma: 351.335, a: 73.62765, e: 0, w: 0, om: 0, i: 0 },
    vulkanus: { ma: 55.8983, a: 77.25568, e: 0, w: 0, om: 0, i: 0 },
    poseidon: { ma: 165.5163, a: 83.66907, e: 0, w: 0, om: 0, i: 0 },
};

/** The axes of J2000, as the ecliptic and equinox of 1900 see them. */
const X_AXIS = precessToDate([1, 0, 0], J1900_JD);
const Y_AXIS = precessToDate([0, 1, 0], J1900_JD);
const Z_AXIS = precessToDate([0, 0, 1], J1900_JD);

/** Heliocentric, on the ecliptic of J2000. */
export function transNeptunianOrbit(name: TransNeptunian): (jdTt: number) => Vector {
    const elements = { ...ELEMENTS[name], epoch: J1900_JD };
    return (jdTt) => {
        const { position } = keplerState(elements, jdTt);
        return [dot(position, X_AXIS), dot(position, Y_AXIS), dot(position, Z_AXIS)];
    };
}
