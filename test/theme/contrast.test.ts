import { DAY, NIGHT } from '@/theme';

/** WCAG 2.2's relative luminance and contrast ratio. */
function luminance(hex) {
    const [r, g, b] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each([NIGHT, DAY])('every ink of the $mode palette passes AA on every surface', (p) => {
    const inks = [p.text, p.reading, p.quiet, p.gold, p.lavender, p.error, p.success, ...p.series];
    const pairs = [
        ...inks.flatMap((ink) => [p.page, p.card, p.sheet, p.raised, p.chip, p.glow].map((surface) => [ink, surface])),
        ...p.goldFill.map((fill) => [p.onGold, fill]),
        [p.onChosen, p.chosen],
    ];
    expect(pairs.filter(([ink, surface]) => contrast(ink, surface) < 4.5)).toEqual([]);
});
