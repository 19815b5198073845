/** A reading as one HTML file: the dial, the positions, the personal points' trees and, if given, the notes. */
import type { TFunction } from 'i18next';
import { chartCautions } from '@/components/chart/chart-cautions';
import { patternText } from '@/components/chart/pattern-text';
import { pointFacts } from '@/components/chart/point-facts';
import type { DialRing } from '@/components/dial/dial-model';
import { viewBoxOf } from '@/components/dial/dial-shapes';
import type { Dictionary } from '@/content/dictionary';
import { formatOrb, formatSignedOrb } from '@/hamburg/degrees';
import { orbScale } from '@/hamburg/dials';
import { isUncertain } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { TRANSLATORS } from '@/i18n';
import { DIAL_NAMES, longitudeText, pointName } from '@/i18n/format';
import type { Note } from '@/records/chart';
import type { Interpretation } from '@/records/interpretation';
import { DAY, GLYPH_UNITS, glyphColor, glyphPaint } from '@/theme';
import { dialMarkup, legendLines } from './dial-svg';
import { attributes, markup, type Markup } from './markup';
import { READING_STYLE } from './reading-style';
import { readingTrees, type Meaning, type Tree } from './reading-trees';
import { captionLines, housesText, type SharedChart } from './shared-chart';

interface ReadingTexts {
    /** Its language is the reading's. */
    dictionary: Dictionary;
    interpretations: readonly Interpretation[];
    notes: readonly Note[];
}

const COLUMNS = ['zodiac', 'dial', 'house', 'speed'] as const;

function glyphDefinitions({ rings }: SharedChart): Markup {
    const keys = new Set(rings.flatMap(({ points }) => points.map(({ key }) => key)));
    const paths = [...keys].map(
        (key) => markup`<path id="glyph-${key}"${attributes({ ...glyphPaint(key, glyphColor(key, DAY)) })}/>`,
    );
    return markup`<svg style="display: none"><defs>${paths}</defs></svg>`;
}

function glyph({ key }: DialPoint): Markup {
    return markup`<svg class="glyph" aria-hidden="true" viewBox="${viewBoxOf({ side: GLYPH_UNITS })}"><use href="#glyph-${key}"/></svg>`;
}

function usersText(label: string | undefined, body: string): Markup {
    return markup`<blockquote>${label && markup`<p class="quiet">${label}</p>`}<p class="written">${body}</p></blockquote>`;
}

function cover(t: TFunction, shared: SharedChart): Markup {
    const [summary, details] = captionLines(t, shared);
    const legend = legendLines(shared).map(({ text, fill }) => markup`<span style="color: ${fill}">${text}</span>`);
    return markup`<div>
<header><p class="capitals">${t('share.reading.kicker')}</p><h1>${shared.chart.name}</h1>
<p>${summary}</p><p class="quiet">${details}</p></header>
<figure><div role="img" aria-label="${t('share.dialName', { dial: DIAL_NAMES[shared.view.dial] })}">
${dialMarkup(shared)}</div><figcaption>${legend}</figcaption></figure>
${chartCautions(t, shared.chart, shared.horoscope).map((text) => markup`<p class="caution">${text}</p>`)}
</div>`;
}

function positionsTable(t: TFunction, { view, horoscope }: SharedChart, { label, points }: DialRing): Markup {
    const facts = points.map((point) => pointFacts(t, point, view.dial, horoscope.cuspsDeg));
    const columns = COLUMNS.filter((column) => facts.some((each) => each[column]));
    const heads = ['point' as const, ...columns].map((column) => markup`<th>${t(`reading.positions.${column}`)}</th>`);
    const rows = points.map((point, place) => {
        const cells = columns.map((column) => markup`<td>${facts[place][column]}</td>`);
        return markup`<tr><th scope="row">${glyph(point)} ${pointName(t, point.key)}</th>${cells}</tr>\n`;
    });
    return markup`${label && markup`<h3 class="root">${label}</h3>`}
<div class="table" tabindex="0"><table><thead><tr>${heads}</tr></thead><tbody>${rows}</tbody></table></div>`;
}

function meaning(t: TFunction, { entry, own }: Meaning): Markup {
    return markup`<p>${entry.line ?? entry.body}</p>
${entry.composed && markup`<p class="quiet">${t('dictionary.composed')}</p>`}
${own.map(({ title, body }) => usersText(t('share.reading.own', { title }), body))}`;
}

function treeSection(t: TFunction, { rings }: SharedChart, tree: Tree): Markup {
    const { nameOf, titleOf } = patternText(t, rings);
    const { root, branches, widerCount } = tree;
    const items = branches.map(({ pattern, ...texts }) => {
        const doubt = isUncertain(pattern) && markup` <span class="quiet">· ${t('reading.uncertain')}</span>`;
        return markup`<li><div class="row"><h4>${pattern.points.slice(0, 2).map(glyph)} ${titleOf(pattern)}${doubt}</h4>
<span class="figure">${formatSignedOrb(pattern.orbDeg)}</span></div>${meaning(t, texts)}</li>\n`;
    });
    return markup`<section><div class="root"><div class="row"><h3>${glyph(root)} ${nameOf(root)}</h3>
<span class="figure">${longitudeText(t, root.lonDeg, 'minute')}</span></div>${meaning(t, tree)}</div>
<ol>${items}</ol>
${branches.length === 0 && markup`<p class="quiet">${t('share.reading.bare')}</p>`}
${widerCount > 0 && markup`<p class="quiet">${t('share.reading.wider', { number: widerCount })}</p>`}
</section>`;
}

function notesSection(t: TFunction, notes: readonly Note[]): Markup {
    const quotes = notes.map(({ pointKey, body }) => usersText(pointKey && pointName(t, pointKey), body));
    return markup`<section><h2>${t('share.reading.notes')}</h2>${quotes}</section>`;
}

export function readingHtml(shared: SharedChart, { dictionary, interpretations, notes }: ReadingTexts): string {
    const { t } = TRANSLATORS[dictionary.language];
    const { chart, horoscope, rings, view } = shared;
    const reach = { dial: DIAL_NAMES[view.dial], orb: formatOrb(view.orbDeg * orbScale(view.dial)) };
    return markup`<!doctype html>
<html lang="${dictionary.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${chart.name}</title><style>${READING_STYLE}</style></head>
<body>${glyphDefinitions(shared)}<main>
${cover(t, shared)}
<section class="chapter"><h2>${t('reading.panels.positions')}</h2>
${horoscope.cuspsDeg && markup`<p class="quiet">${housesText(t, shared)}</p>`}
${rings.map((ring) => positionsTable(t, shared, ring))}</section>
<section class="chapter"><h2>${t('share.reading.trees')}</h2>
<p class="quiet">${t('share.reading.treesLead', reach)} ${view.crossArms && t('share.reading.crossArms')}</p>
${readingTrees(shared, dictionary, interpretations).map((tree) => treeSection(t, shared, tree))}</section>
${notes.length > 0 && notesSection(t, notes)}
<footer class="quiet">${t('share.reading.footer')}</footer>
</main></body></html>
`.source;
}
