/** Distances on the globe, and the place of the atlas that lies nearest to a point. */
import { RAD_PER_DEG } from '@/astronomy/angles';
import type { Coordinates } from '@/astronomy/bodies';
import { BAND_ARCSEC, BASE, coordinatesOf, numberAt, ZERO_CODE, type AtlasAsset } from './format';

/** Along a great circle, by the haversine formula. A degree is 111 km. */
export function separationDeg(from: Coordinates, to: Coordinates): number {
    const sinHalfLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
    const sinHalfLon = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
    const narrowing = Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
    return (2 * Math.asin(Math.sqrt(Math.min(1, sinHalfLat ** 2 + narrowing * sinHalfLon ** 2)))) / RAD_PER_DEG;
}

/** Walks outwards through the bands of latitude, and passes over whatever its latitude alone puts too far. */
export function nearestPlace(asset: AtlasAsset, point: Coordinates): number {
    const latArcsec = (point.lat + 90) * 3600;
    const gapArcsec = (band: number): number => Math.abs(latArcsec - (band + 0.5) * BAND_ARCSEC) - BAND_ARCSEC / 2;
    const bands = Array.from({ length: BASE }, (_, band) => band).sort((a, b) => gapArcsec(a) - gapArcsec(b));
    const { digits } = asset.latBands;

    let nearest = 0;
    let nearestArcsec = Infinity;
    for (const band of bands) {
        if (gapArcsec(band) >= nearestArcsec) break;
        const digit = String.fromCharCode(ZERO_CODE + band);
        const restArcsec = latArcsec - band * BAND_ARCSEC;
        for (let place = digits.indexOf(digit); place >= 0; place = digits.indexOf(digit, place + 1)) {
            if (Math.abs(numberAt(asset.latRests, place) - restArcsec) >= nearestArcsec) continue;
            const awayArcsec = separationDeg(point, coordinatesOf(asset, place)) * 3600;
            if (awayArcsec >= nearestArcsec) continue;
            nearest = place;
            nearestArcsec = awayArcsec;
        }
    }
    return nearest;
}
