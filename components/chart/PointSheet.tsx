import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Sheet } from '@/components/ui';
import { pointPattern } from '@/hamburg/pattern';
import type { DialPoint } from '@/hamburg/points';
import { Explanation } from './Explanation';
import { FactList } from './FactList';
import { pointFacts } from './point-facts';
import { usePatternText } from './use-pattern-text';
import { useWorkspace, WorkspaceContext } from './workspace-context';

/** All of one point's figures, and its meaning. */
export function PointSheet({ point, onClose }: { point: DialPoint; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const { nameOf } = usePatternText();
    return (
        <Sheet title={nameOf(point)} onClose={onClose}>
            <WorkspaceContext value={workspace}>
                <FactList facts={pointFacts(t, point, workspace.view.dial, workspace.horoscope.cuspsDeg)} />
                <Divider />
                <Explanation pattern={pointPattern(point)} />
            </WorkspaceContext>
        </Sheet>
    );
}
