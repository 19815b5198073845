export * from './emblem';
export * from './glyphs';
export * from './metrics';
export * from './palettes';
export * from './typography';
