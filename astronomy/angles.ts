/** Arithmetic on the circle. */

export const RAD_PER_DEG = Math.PI / 180;
export const ARCSEC_PER_DEG = 3600;
export const RAD_PER_ARCSEC = RAD_PER_DEG / ARCSEC_PER_DEG;

/** An angle brought into [0, modulus). */
export function wrapDeg(deg: number, modulusDeg = 360): number {
    const rest = deg % modulusDeg;
    // The second remainder catches a tiny negative rest, whose sum rounds up to the modulus itself.
    return rest < 0 ? (rest + modulusDeg) % modulusDeg : rest + 0;
}

/** How far an angle lies past the nearest multiple of the modulus, in [−modulus/2, modulus/2). */
export function signedDeg(deg: number, modulusDeg = 360): number {
    return deg - modulusDeg * Math.round(deg / modulusDeg);
}

/** The distance from an angle to the nearest multiple of the modulus. */
export function distanceDeg(deg: number, modulusDeg = 360): number {
    return Math.abs(signedDeg(deg, modulusDeg));
}
