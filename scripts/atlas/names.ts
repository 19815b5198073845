/** Chooses the names under which places and divisions are shown and found. */
import { LANGUAGES } from '@/records/settings';
import { keyOf, plainWords, spellOut } from '@/services/atlas/keys';
import type { SourcePlace, Sources } from './sources';

interface Division {
    names: string;
    words: string;
}

/** Former and foreign names are kept from this population up, which holds the atlas under 7 MB. */
const OTHER_NAMES_POPULATION = 20_000;
/** Written as a name is: this leaves out airport codes, machine transliterations and other scripts. */
const LATIN_NAME = /^(?=\p{Lu})(?=.*\p{Ll})[\p{Script=Latin} .'’-]{3,24}$/u;
const ARTICLE = /^(?:(?:le|la|les|el|los|las|the) |l['’])/i;
/** Short forms that are neither a division's code nor its initials. */
const SHORT_FORMS: Record<string, string> = {
    US: 'usa',
    'CA.01': 'ab',
    'CA.03': 'mb',
    'CA.05': 'nl',
    'CA.10': 'qc',
    'CA.11': 'sk',
    'AU.04': 'qld',
};
/** Elsewhere GeoNames' main name is the English one already, and more recent than the catalogue's. */
const NAMED_IN_OWN_LANGUAGE = ['AT', 'BE', 'CH', 'DE', 'DK', 'ES', 'FR', 'IT', 'NL', 'PT', 'SE'];
/** A translation that names the administration and not the town. */
const OFFICIAL_TITLE = /^(District|Préfecture|Municipalité|Commune|Xian|Arrondissement) |\(/;
/** French divisions that the source has only in English, under an official title, or misspelled. */
const FRENCH_DIVISIONS: Record<string, string> = {
    'FR.75': 'Nouvelle-Aquitaine',
    'FR.76': 'Occitanie',
    'FR.11.95': "Val-d'Oise",
    'FR.24.41': 'Loir-et-Cher',
    'FR.27.21': "Côte-d'Or",
    'FR.32.59': 'Nord',
    'FR.44.54': 'Meurthe-et-Moselle',
    'FR.76.31': 'Haute-Garonne',
    'FR.93.84': 'Vaucluse',
    'FR.94.2A': 'Corse-du-Sud',
    'FR.94.2B': 'Haute-Corse',
};

/** `English|French|other|…` */
export function packNames([english, french, ...others]: string[]): string {
    const names = [english, french === english ? '' : french, ...others];
    return names
        .map((name) => name.replace(/[|;]/g, ' ').trim())
        .join('|')
        .replace(/\|$/, '');
}

/** English, French, then every other name that has a key of its own. */
export function namesOfPlace(place: SourcePlace, { translations, localNames }: Sources): string[] {
    const { id, name, asciiName, otherNames, population } = place;
    const isLarge = population >= OTHER_NAMES_POPULATION;
    const translated = translations.en.get(id) ?? name;
    const english =
        isLarge && NAMED_IN_OWN_LANGUAGE.includes(place.country) && keyOf(translated) !== keyOf(name)
            ? translated
            : name;
    const french = translations.fr.get(id) ?? name;
    const shown = [english, OFFICIAL_TITLE.test(french) ? name : french];

    const localName = localNames.get(place.country)?.get(id) ?? name;
    const spellings = [
        ...[...(isLarge ? otherNames : []), localName].filter((other) => LATIN_NAME.test(other)),
        translated,
        asciiName,
        name.replace(ARTICLE, ''),
        name,
    ];
    // Of two spellings with one key the later stays: Roma, and not the Hungarian Róma.
    const others = new Map(spellings.map((spelling) => [keyOf(spelling), spelling]));
    ['', ...shown].forEach((each) => others.delete(keyOf(each)));
    return [...shown, ...others.values()];
}

const COUNTRY_NAMES = LANGUAGES.map((lang) => new Intl.DisplayNames(lang, { type: 'region' }));

function namesOfDivision(code: string, { divisionNames, translations }: Sources): string[] {
    if (!code.includes('.')) return COUNTRY_NAMES.map((names) => names.of(code) ?? code);
    if (FRENCH_DIVISIONS[code]) return LANGUAGES.map(() => FRENCH_DIVISIONS[code]);
    const name = divisionNames.get(code) ?? translations.en.get(code) ?? '';
    return [name, translations.fr.get(code) ?? name];
}

export function describeDivision(code: string, sources: Sources): Division {
    const names = namesOfDivision(code, sources);
    const [english, french] = names.map(plainWords);
    const initials = english.length > 1 ? english.map((word) => word[0]).join('') : '';
    // Numbered codes are GeoNames' own, but for those of the French departments.
    const publicCode = /^FR\.\w+\.(\w+)$/.exec(code)?.[1] ?? /\b[A-Z]+$/.exec(code)?.[0];
    const words = new Set(
        [...english, ...french, initials, publicCode?.toLowerCase() ?? '', SHORT_FORMS[code] ?? '']
            .filter(Boolean)
            .map(spellOut),
    );
    return { names: packNames(names), words: ` ${[...words].join(' ')} ` };
}
