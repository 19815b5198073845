/** Invented AAF files of any length, for the browser tests and the benchmark. */
const GIVEN_NAMES = ['Élodie', 'Jürgen', 'Maya', 'Noël', 'Oskar', 'Priya', 'Zoé'];
const SURNAMES = ['Sample', 'Exemple', 'Muster', 'Voorbeeld', 'Ejemplo'];

/** No two records are duplicates, and one in ten has a note. */
export function sampleAaf(count: number): string {
    return Array.from({ length: count }, (_, n) => {
        const name = `${SURNAMES[n % 5]} ${n},${GIVEN_NAMES[n % 7]}`;
        const moment = `${1 + (n % 28)}.${1 + (n % 12)}.${1900 + ((n * 37) % 121)},${n % 24}:${10 + (n % 50)}`;
        const spot = `${n % 59}n${10 + (n % 47)},${n % 31}e${10 + (n % 43)}`;
        const note = n % 10 === 0 ? `#COM:Note ${n}\n` : '';
        return `#A93:${name},f,${moment},Town ${n % 997},F\n#B93:*,${spot},1he00,0\n${note}`;
    }).join('');
}
