/** The atlas's data. Reach it through `import()` only, which keeps it out of the web build's first script. */
import type { AtlasAsset } from './format';

export const ATLAS_ASSET: AtlasAsset = require('@/assets/places/atlas.json');
