/** The palette in force, and styles that follow it. */
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { NIGHT, type Palette } from '@/theme';

export const PaletteContext = createContext<Palette>(NIGHT);

export function usePalette(): Palette {
    return use(PaletteContext);
}

/** Makes a hook that gives these styles for the palette in force. Each sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
    const sheets = new Map<Palette, T>();
    const sheetFor = (palette: Palette): T => {
        const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
        sheets.set(palette, sheet);
        return sheet;
    };
    return function useStyles() {
        'use no memo';
        return sheetFor(usePalette());
    };
}
