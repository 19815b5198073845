import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import { POINT_TEXTS } from '@/content/points';
import type { Pattern } from '@/hamburg/pattern';
import { useLanguage } from '@/hooks/use-language';

/** What a pattern means. */
export function Explanation({ pattern }: { pattern: Pattern }): ReactNode {
    const texts = POINT_TEXTS[useLanguage()];
    return pattern.points.map(({ id, key }) => (
        <Text key={id} tone="reading">
            {texts[key].line}
        </Text>
    ));
}
