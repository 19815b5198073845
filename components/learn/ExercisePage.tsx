/** The body of a question or a task, and the verdict that it brings into view. */
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { Card, Icon, Inline, Text } from '@/components/ui';
import { pageStyles } from '@/components/ui/page-styles';
import { space } from '@/theme';

interface Verdict {
    right: boolean;
    title: string;
    explanation: ReactNode;
    /** Tells one verdict from the next, where there can be several. */
    attempt?: number;
}

export function ExercisePage({ verdict, children }: { verdict?: Verdict; children: ReactNode }): ReactNode {
    const scroller = useRef<ScrollView>(null);
    return (
        <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageStyles.data, styles.page]}
        >
            {children}
            {verdict && (
                <VerdictCard key={verdict.attempt} {...verdict} onLayout={() => scroller.current?.scrollToEnd()} />
            )}
        </ScrollView>
    );
}

function VerdictCard({ right, title, explanation, onLayout }: Verdict & { onLayout: () => void }): ReactNode {
    const tone = right ? 'success' : 'error';
    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
    return (
        <Card role="status" onLayout={onLayout} style={styles.verdict}>
            <Inline>
                <Icon name={right ? 'check-circle' : 'x-circle'} tone={tone} />
                <Text variant="name" tone={tone} fill>
                    {title}
                </Text>
            </Inline>
            {explanation}
        </Card>
    );
}

const styles = StyleSheet.create({ page: { gap: space.md, paddingBottom: space.sm }, verdict: { gap: space.sm } });
