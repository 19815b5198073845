/** Space, shape, size and motion. */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { field: 12, row: 16, card: 24, pill: 999 } as const;

export const size = {
    line: 1,
    boldLine: 2,
    dot: 10,
    smallIcon: 16,
    icon: 20,
    smallGlyph: 18,
    glyph: 22,
    largeGlyph: 28,

    touch: 44,
    field: 48,
    button: 52,
    header: 56,
    tabBar: 64,
    medal: 76,
    moon: 56,
    tableDate: 92,
    tableCell: 108,
    emblem: 120,
    ring: 60,
    largeRing: 148,
    textArea: 140,
    rowLabel: 116,
    narrowField: 144,
    glow: 220,
    dialog: 420,
    /** The widest that a column of text or a sheet grows. */
    column: 680,
    /** From this window width, the dial stands beside its tables. */
    wide: 820,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45, faint: 0.5 } as const;

export const durationMs = { quick: 200, normal: 300, toast: 4500 } as const;

/** The parts of a dial. Shares are of the glyph size, which shrinks when several rings must fit. */
export const dialSize = {
    smallest: 240,
    largest: 560,
    narrow: 340,
    scale: 27,
    houses: 18,
    glyph: 22,
    narrowGlyph: 20,
    sign: 18,
    leaderShare: 0.65,
    marginShare: 0.2,
    ticks: [3, 5.5, 8],
    hairline: 0.6,
    line: 1,
    bold: 1.6,
    arrow: 6,
    pivot: 3.5,
} as const;

/** The parts of a midpoint tree. */
export const treeSize = { crown: 64, crownGlyph: 38, leaf: 38, branch: 66, trunk: 4, roots: 36 } as const;

/** The house table's columns, at the normal text size. */
export const houseColumnWidth = { header: 60, cell: 88 } as const;

/** The parts of the graph of planetary curves. */
export const graphSize = {
    shortest: 320,
    tallest: 460,
    glyph: 18,
    glyphGap: 20,
    leader: 10,
    degreeLabels: 36,
    dateLabels: 24,
    dateLabel: 48,
    curve: 1.8,
    dot: 4.5,
    ring: 7,
    /** Once the colours have run out, curves are told apart by their dashes. */
    dashes: [undefined, '7 4', '1 4'],
} as const;
