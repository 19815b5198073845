import type { PatternText } from './pattern-text';
import { useWorkspace } from './workspace-context';

export function usePatternText(): PatternText {
    return useWorkspace().text;
}
