import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/chart/workspace-context';
import { findPictures } from '@/hamburg/pictures';
import { ListHeading, PatternList } from './PatternList';
import { PatternRow } from './PatternRow';
import { useScope } from './use-scope';

export function PicturesPanel(): ReactNode {
    const { index } = useWorkspace();
    const { point, strip } = useScope('long');
    const pictures = findPictures(index, point);
    return (
        <PatternList patterns={pictures} renderRow={(picture) => <PatternRow pattern={picture} />}>
            {strip}
            <ListHeading index={index} kind="picture" point={point} found={pictures.length} />
        </PatternList>
    );
}
