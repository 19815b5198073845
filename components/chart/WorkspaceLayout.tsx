/** On a phone the dial scrolls away above sticky sub-tabs; in a wide window it stands beside them. */
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Track } from '@/components/ui';
import { themedStyles } from '@/contexts/palette';
import { dialSize, space } from '@/theme';
import { AfterTheDial } from './AfterTheDial';
import { DialDesk } from './DialDesk';
import { usePanelKey } from './use-panel-key';
import type { Panel } from './workspace-context';

const PARTS = ['tabs', 'panel'];
const STICKY = [1];
const DIAL_SHARE_OF_HEIGHT = 0.6;
const LOWEST_TABS_SHARE = 0.7;

export interface WorkspaceParts {
    panels: readonly Panel[];
    /** An unknown key shows the first panel. */
    panelKey?: string;
    onPanel: (key: string) => void;
    /** Above the dial, or in a wide window above the sub-tabs: a headline, a date stepper. */
    above?: ReactNode;
}

interface WorkspaceLayoutProps extends WorkspaceParts {
    wide: boolean;
    scroller: RefObject<FlatList<string> | null>;
}

export function WorkspaceLayout({ panels, panelKey, onPanel, above, wide, scroller }: WorkspaceLayoutProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const deskHeight = useRef(0);
    const scrolled = useRef(0);
    const [shownKey, showKey] = usePanelKey(panelKey, onPanel);
    const panel = panels.find(({ key }) => key === shownKey) ?? panels[0];
    // The first frame is the dial's alone.
    const opened = useDeferredValue(true, false);
    const room = wide ? Math.min(width / 2 - space.xxl, height * DIAL_SHARE_OF_HEIGHT) : width - space.lg;
    const side = Math.floor(Math.max(dialSize.smallest, Math.min(dialSize.largest, room)));

    const showPanel = (): void => scroller.current?.scrollToOffset({ offset: deskHeight.current, animated: false });
    // A topic is opened from far down a list, or from another screen: its top is brought into view.
    const { topic } = useLocalSearchParams<{ topic?: string }>();
    const onNewTopic = useEffectEvent(showPanel);
    useEffect(() => {
        if (topic && opened) onNewTopic();
    }, [topic, opened]);
    const measureDesk = (measured: number): void => {
        const isFirst = deskHeight.current === 0;
        deskHeight.current = measured;
        if (isFirst && topic) showPanel();
    };
    const open = (key: string): void => {
        const tabsTop = deskHeight.current - scrolled.current;
        if (tabsTop < 0) showPanel();
        // At the very foot of the screen, a tap would seem to do nothing.
        else if (tabsTop > height * LOWEST_TABS_SHARE)
            scroller.current?.scrollToOffset({ offset: deskHeight.current - height / 3 });
        showKey(key);
    };
    const desk = <DialDesk side={side} />;
    const tabs = (
        <View style={styles.tabs}>
            <Track
                label={t('chart.subTabs')}
                options={panels.map(({ key, labelKey }) => ({ value: key, label: t(labelKey) }))}
                value={panel.key}
                onChange={open}
            />
        </View>
    );
    // A panel's own `List` nests in this one, and so scrolls with the dial yet draws only the rows in view.
    const content = (
        <View
            role="tabpanel"
            aria-label={t(panel.labelKey)}
            style={[styles.panel, !wide && { minHeight: height * DIAL_SHARE_OF_HEIGHT }]}
        >
            <AfterTheDial>{opened && <panel.Component />}</AfterTheDial>
        </View>
    );
    return (
        <View style={styles.columns}>
            {wide && (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={[styles.side, { width: side + space.xxl }]}
                    contentContainerStyle={styles.desk}
                >
                    {desk}
                </ScrollView>
            )}
            <FlatList
                ref={scroller}
                data={PARTS}
                keyExtractor={String}
                renderItem={({ item }) => (item === 'tabs' ? tabs : content)}
                ListHeaderComponent={
                    <View
                        onLayout={({ nativeEvent }) => measureDesk(nativeEvent.layout.height)}
                        style={(!wide || !!above) && styles.desk}
                    >
                        {above}
                        {!wide && desk}
                    </View>
                }
                stickyHeaderIndices={STICKY}
                removeClippedSubviews={false}
                keyboardShouldPersistTaps="handled"
                onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
                style={styles.main}
                contentContainerStyle={styles.parts}
            />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    columns: { flex: 1, flexDirection: 'row' },
    side: { flexGrow: 0, flexShrink: 0 },
    // In a browser, a positioned or transformed scroller makes a nested list measure its offset from the viewport
    // and not from the content. It then counts the scroll twice, and draws rows far below those in view.
    main: { flex: 1, ...Platform.select<ViewStyle>({ web: { position: 'static', transform: 'none' } }) },
    // As flex items, the rows would be laid out again with every change of the dial.
    parts: { ...Platform.select({ web: { display: 'block' as 'flex' } }) },
    desk: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
    tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: palette.page },
    panel: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
}));
