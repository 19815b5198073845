/** The seven modes that ask about entries of the dictionary. A subject is the entry's key. */
import { glyphsOf } from '@/components/dictionary/shelves';
import { HOUSES, partsOf } from '@/content/headwords';
import { SIGNS } from '@/hamburg/degrees';
import { FACTORS, POINTS, type PointKey } from '@/hamburg/points';
import type { QuizLevel } from '@/records/learning';
import {
    meaningKinship,
    midpointKinship,
    pickRivals,
    pictureKinship,
    placementKinship,
    shapeKinship,
    wheelKinship,
    type Kinship,
} from './kinship';
import { kindOf, pairsOf, tokensOf, type Answer, type Cue, type ModeRules, type Scope, type Wording } from './question';
import { shuffled } from './random';

const SIGNS_AND_HOUSES = [...SIGNS, ...HOUSES.map(String)];
/** Enough to give three wrong answers at any level, and far fewer pictures to compare than the 4,620 there are. */
const SPARE_POINTS = 5;

const pointsIn = (key: string): PointKey[] => partsOf(key).points;

function pictureKeys(points: readonly PointKey[]): string[] {
    return pairsOf(points).flatMap(([a, b]) => points.filter((c) => c !== a && c !== b).map((c) => `${a}+${b}-${c}`));
}

/** The Vernal Point never leaves Aries. */
function placementKeys(points: readonly PointKey[]): string[] {
    return points.flatMap((key) =>
        (key === 'vernalPoint' ? HOUSES : SIGNS_AND_HOUSES).map((place) => `${key}:${place}`),
    );
}

/** The subject's own points, and a few of the others. */
function neighbourhood(subject: string, { points, random }: Scope): PointKey[] {
    const own = pointsIn(subject);
    const others = points.filter((key) => !own.includes(key));
    const kept = [...own, ...shuffled(others, random).slice(0, SPARE_POINTS)];
    return points.filter((key) => kept.includes(key));
}

/** `body, vitality + feeling, moods → action, work`: in a picture, the third factor is what the pair comes to. */
function keywordText(key: string, { entryOf }: Wording, gap = ' '): string {
    const lists = tokensOf(key).map((part) => entryOf(part).keywords ?? []);
    if (lists.length === 1) return lists[0].join(', ');
    const [a, b, c] = lists.map((keywords) => keywords.slice(0, 2).join(', '));
    return c ? `${a}${gap}+ ${b}${gap}→ ${c}` : `${a}${gap}+ ${b}`;
}

/** What the question shows of its subject. The choices are meanings for a `name`, and names otherwise. */
type Shown = 'name' | 'meaning' | 'glyph';

function cueOf(key: string, shown: Shown, level: QuizLevel, wording: Wording): Cue {
    if (shown === 'glyph') return { glyphs: glyphsOf(partsOf(key)) };
    if (shown === 'name') return { glyphs: glyphsOf(partsOf(key)), title: wording.entryOf(key).title };
    return level === 'beginner' ? { title: keywordText(key, wording, '\n') } : { text: wording.entryOf(key).body };
}

function answerOf(key: string, shown: Shown, level: QuizLevel, wording: Wording): Answer {
    if (shown === 'glyph') return { key, text: wording.entryOf(key).title };
    const [name, meaning] = [wording.entryOf(key).title, keywordText(key, wording)];
    const correction = wording.t('quiz.correction', { name, meaning });
    if (shown === 'meaning') return { key, text: name, glyphs: glyphsOf(partsOf(key)), correction };
    return { key, text: level === 'beginner' ? meaning : wording.entryOf(key).body, correction };
}

/** The keywords of each part, then whatever the question left unsaid. */
function reasonOf(key: string, shown: Shown, level: QuizLevel, wording: Wording): string[] {
    const { t, entryOf } = wording;
    const glosses = tokensOf(key).map((part) =>
        t('quiz.gloss', { name: entryOf(part).title, meaning: keywordText(part, wording) }),
    );
    const { line, body } = entryOf(key);
    return shown === 'glyph' || level === 'beginner' ? [...glosses, line ?? body] : glosses;
}

function meaningMode(
    shown: Shown,
    offered: readonly PointKey[],
    keysOf: (points: readonly PointKey[]) => string[],
    kinship: Kinship,
): ModeRules {
    return {
        offered,
        subjects: ({ points }) => keysOf(points),
        knows(subject) {
            const own = pointsIn(subject);
            return keysOf(own.length > 0 ? offered.filter((key) => own.includes(key)) : offered).includes(subject);
        },
        pointsOf: pointsIn,
        pose(subject, scope, wording) {
            const kind = kindOf(subject);
            // A point never stands beside a sign, so the glyph of both Aries and the Vernal Point has one right answer.
            const candidates = keysOf(kind === 'picture' ? neighbourhood(subject, scope) : scope.points).filter(
                (key) => kindOf(key) === kind,
            );
            const [right, ...wrong] = [subject, ...pickRivals(subject, candidates, kinship, scope)].map((key) =>
                answerOf(key, shown, scope.level, wording),
            );
            const asked = {
                name: 'meaning',
                meaning: kind,
                glyph: kind === 'sign' ? 'signGlyph' : 'pointGlyph',
            } as const;
            return {
                instruction: wording.t(`quiz.ask.${asked[shown]}`),
                cue: cueOf(subject, shown, scope.level, wording),
                right,
                wrong,
                reason: reasonOf(subject, shown, scope.level, wording),
                title: wording.entryOf(subject).title,
                glyphs: glyphsOf(partsOf(subject)),
            };
        },
    };
}

/** The signs join in unless the factors have been narrowed. */
function glyphKeys(points: readonly PointKey[]): string[] {
    return FACTORS.every((key) => points.includes(key)) ? [...points, ...SIGNS] : [...points];
}

export const MEANING_MODES = {
    planetToDef: meaningMode('name', POINTS, (points) => [...points], meaningKinship),
    defToPlanet: meaningMode('meaning', POINTS, (points) => [...points], meaningKinship),
    midpoint: meaningMode(
        'meaning',
        FACTORS,
        (points) => pairsOf(points).map((pair) => pair.join('/')),
        midpointKinship,
    ),
    picture: meaningMode('meaning', FACTORS, pictureKeys, pictureKinship),
    glyph: meaningMode('glyph', POINTS, glyphKeys, shapeKinship),
    signHouse: meaningMode('meaning', [], () => SIGNS_AND_HOUSES, wheelKinship(SIGNS_AND_HOUSES)),
    placement: meaningMode('meaning', FACTORS, placementKeys, placementKinship),
};
