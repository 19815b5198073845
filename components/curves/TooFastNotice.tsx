import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { Graph } from '@/hamburg/curves';
import { DIALS, type Dial } from '@/hamburg/dials';
import { DIAL_NAMES, pointName } from '@/i18n/format';

/** At its very limit a curve is true but crowded, so less than that is offered. */
const OFFERED_SHARE = 0.5;

/** Names the points that were left out, and offers a range that shows them: on a larger dial if one day is too long. */
export function TooFastNotice({
    graph,
    onAccept,
}: {
    graph: Graph;
    onAccept: (days: number, dial: Dial) => void;
}): ReactNode {
    const { t } = useTranslation();
    const { tooFast, query } = graph;
    const daysPerDialDeg = Math.min(...tooFast.map(({ longestDays }) => longestDays)) / query.dial;
    const dial = DIALS.findLast((size) => size >= query.dial && size * daysPerDialDeg >= 1) ?? DIALS[0];
    const days = Math.ceil(OFFERED_SHARE * dial * daysPerDialDeg);
    return (
        <Notice text={t('curves.tooFast', { points: tooFast.map(({ key }) => pointName(t, key)).join(', ') })}>
            <Button
                kind="third"
                label={
                    dial === query.dial
                        ? t('curves.showDays', { count: days })
                        : t('curves.showOnDial', { count: days, dial: DIAL_NAMES[dial] })
                }
                onPress={() => onAccept(days, dial)}
            />
        </Notice>
    );
}
