import type { OrbitLibrary } from '@/services/orbit-library';
import { requiredContext } from './required';

export const [OrbitsContext, useOrbitLibrary] = requiredContext<OrbitLibrary>('orbit library');
