import { useTranslation } from 'react-i18next';
import { patternText, type PatternText } from './pattern-text';
import { useWorkspace } from './workspace-context';

export function usePatternText(): PatternText {
    return patternText(useTranslation().t, useWorkspace().rings);
}
