/** The style sheet of a shared reading, for a screen and for paper. It fetches nothing. */
import { DAY, fileFont } from '@/theme';
import type { Markup } from './markup';

export const READING_STYLE: Markup = {
    source: `
:root { color-scheme: only light; font: 15px/1.5 ${fileFont.sans}; }
* { box-sizing: border-box; margin: 0; }
body { background: ${DAY.page}; color: ${DAY.reading}; overflow-wrap: break-word; }
main { max-width: 54rem; margin: auto; padding: 3rem clamp(1rem, 6vw, 4rem); background: ${DAY.card}; }
h1, h2, h3 { color: ${DAY.text}; font-family: ${fileFont.serif}; font-weight: 400; line-height: 1.2; }
h1 { margin: .6rem 0; font-size: 2.6rem; }
h2 { margin: 3rem 0 .5rem; font-size: 1.8rem; }
h3 { font-size: 1.3rem; }
h4, tbody th { color: ${DAY.text}; font-size: 1em; font-weight: 600; }
header, figure, footer { text-align: center; }
figure { margin: 2rem 0; }
figure svg { max-width: 100%; height: auto; }
figcaption span { display: inline-block; max-width: 100%; margin: .5rem .6rem 0; }
footer { margin-top: 3rem; text-wrap: balance; }
.quiet { color: ${DAY.quiet}; font-size: .87rem; }
.capitals, thead th { color: ${DAY.gold}; font-size: .75rem; font-weight: 600; letter-spacing: .12em; text-transform: uppercase; }
.caution { margin-top: .5rem; padding: .6rem 1rem; border: 1px solid ${DAY.chip}; border-radius: .8rem; }
.glyph { width: 1.35em; height: 1.35em; margin-right: .25em; vertical-align: -.3em; }
.table { margin-top: 1rem; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: .3rem .8rem .3rem 0; border-bottom: 1px solid ${DAY.chip}; text-align: left; white-space: nowrap; }
.row { display: flex; gap: 1rem; align-items: baseline; justify-content: space-between; }
.row > :first-child { min-width: 0; }
.figure { color: ${DAY.gold}; font-weight: 600; font-variant-numeric: tabular-nums; text-align: right; }
.root { margin-top: 2rem; padding-bottom: .5rem; border-bottom: 1.5px solid ${DAY.goldFill[1]}; }
ol { margin-left: .8rem; padding: 0; list-style: none; }
li { position: relative; padding: .7rem 0 0 1.5rem; border-left: 1px solid ${DAY.edge}; }
li::before { content: ''; position: absolute; top: 0; left: -1px; width: 1rem; height: 1.45rem; border: solid ${DAY.edge}; border-width: 0 0 1px 1px; }
li:last-child { border-color: transparent; }
ol + p { margin-top: .7rem; }
blockquote { margin: .5rem 0 .2rem; padding-left: .8rem; border-left: 2px solid ${DAY.lavender}; }
blockquote .quiet { color: ${DAY.lavender}; }
.written { color: ${DAY.text}; white-space: pre-wrap; }
h2, h2 + p, .root, li:first-child:not(:last-child) { break-after: avoid; }
li, tr, figure, .root { break-inside: avoid; }
@page { margin: 18mm; @bottom-center { content: counter(page); color: ${DAY.quiet}; font: 8pt ${fileFont.sans}; } }
@media print {
    :root { font-size: 10pt; }
    body { background: none; }
    main { max-width: none; padding: 0; }
    header { padding: 15mm 0 5mm; }
    figure svg { width: 165mm; }
    .chapter { break-before: page; }
    .chapter h2 { margin-top: 0; }
    .table { overflow: visible; }
}
`,
};
