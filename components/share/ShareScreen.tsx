import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chartFromAddress } from '@/components/chart/chart-links';
import { chartRings } from '@/components/chart/chart-rings';
import { OrbitNotices } from '@/components/chart/OrbitNotices';
import { useChartView } from '@/components/chart/use-chart-view';
import { useHoroscope } from '@/components/chart/use-horoscope';
import { useHandOver } from '@/components/data/use-hand-over';
import { InvalidGroup } from '@/components/groups/InvalidGroup';
import { MemberChips } from '@/components/groups/MemberChips';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Card, LinkRow, Loading, Screen } from '@/components/ui';
import { useStored } from '@/contexts/stores';
import { isCastFromMoment, isInvalidGroup, type Chart } from '@/records/chart';
import { writeAaf } from '@/records/chart-files/write-aaf';
import { DAY } from '@/theme';
import { dialSvg } from './dial-svg';
import { PaperPreview } from './PaperPreview';
import { ReadingOffer } from './ReadingOffer';

export function ShareScreen(): ReactNode {
    const { id, moment, members } = useLocalSearchParams<{ id: string; moment?: string; members?: string }>();
    const chart = useStored(({ charts }) => charts.get(id)) ?? chartFromAddress(moment);
    if (!chart) return <DeadEnd reason="chartGone" homeward />;
    if (isInvalidGroup(chart)) return <InvalidGroup group={chart} />;
    return <ShareChart key={id} chart={chart} askedIds={members?.split(',')} />;
}

function ShareChart({ chart, askedIds }: { chart: Chart; askedIds?: string[] }): ReactNode {
    const { t } = useTranslation();
    const { handOver } = useHandOver();
    const [memberIds, setMemberIds] = useState(askedIds);
    const { view } = useChartView(chart.id);
    const cast = useHoroscope(chart, view);
    const shared = {
        chart,
        view,
        ...chartRings(chart, cast, { enabledPoints: view.enabledPoints, palette: DAY, memberIds }),
    };

    const sendDial = (): Promise<void> =>
        handOver(() => ({
            title: t('share.dial.fileTitle', { name: chart.name }),
            extension: 'svg',
            text: dialSvg(t, shared),
        }));
    const sendData = (): Promise<void> =>
        handOver(() => ({ title: chart.name, extension: 'aaf', text: writeAaf([chart]) }));

    return (
        <Screen title={t('share.title')} subtitle={chart.name} help={t('share.help', { returnObjects: true })} plain>
            {chart.groupMode === 'overlay' && cast.members.length > 2 && (
                <MemberChips members={cast.members} askedIds={memberIds} onChange={setMemberIds} />
            )}
            <PaperPreview shared={shared} />
            <OrbitNotices smallBodies={cast.smallBodies} />
            {cast.smallBodies.pending ? (
                <Loading />
            ) : (
                <>
                    <ReadingOffer shared={shared} />
                    <Card>
                        <LinkRow
                            icon="image"
                            label={t('share.dial.send')}
                            detail={t('share.dial.detail')}
                            onPress={sendDial}
                        />
                        {isCastFromMoment(chart) && (
                            <LinkRow
                                icon="file-text"
                                label={t('share.data.send')}
                                detail={t('share.data.detail')}
                                onPress={sendData}
                            />
                        )}
                    </Card>
                </>
            )}
        </Screen>
    );
}
