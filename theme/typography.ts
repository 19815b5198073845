/** The type scale. The serif is kept for what heads a screen or a card. */
import type { TextStyle } from 'react-native';

export const font = {
    serif: 'NotoSerif_400Regular',
    sans: 'Manrope_400Regular',
    sansBold: 'Manrope_600SemiBold',
} as const;

/** For shared files, which carry no font: the app's own where the reader has them, else their nearest kin. */
export const fileFont = {
    serif: "'Noto Serif', Georgia, serif",
    sans: "Manrope, 'Avenir Next', 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
} as const;

export const typography = {
    display: { fontFamily: font.serif, fontSize: 38, lineHeight: 46 },
    title: { fontFamily: font.serif, fontSize: 28, lineHeight: 36 },
    name: { fontFamily: font.serif, fontSize: 18, lineHeight: 24 },
    large: { fontFamily: font.sans, fontSize: 18, lineHeight: 26 },
    body: { fontFamily: font.sans, fontSize: 16, lineHeight: 24 },
    strong: { fontFamily: font.sansBold, fontSize: 16, lineHeight: 24 },
    small: { fontFamily: font.sans, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: font.sansBold, fontSize: 14, lineHeight: 20 },
    figure: { fontFamily: font.sansBold, fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
    caption: { fontFamily: font.sans, fontSize: 12, lineHeight: 16 },
    capitals: {
        fontFamily: font.sansBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.5,
        textTransform: 'uppercase',
    },
    tiny: { fontFamily: font.sansBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
