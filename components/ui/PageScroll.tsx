/** A screen's scrolling body, whose parts can ask to be brought to its top. */
import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

type Raise = (part: View | null) => void;

const RaiseContext = createContext<Raise>(() => undefined);

/** For a field whose suggestions the keyboard would hide. Outside a scrolling `Screen` it does nothing. */
export function useRaise(): Raise {
    return use(RaiseContext);
}

export function PageScroll({ style, children }: ViewProps): ReactNode {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const raise: Raise = (part) => {
        if (content.current) part?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
    };
    return (
        <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
            <View ref={content} collapsable={false} style={style}>
                <RaiseContext value={raise}>{children}</RaiseContext>
            </View>
        </ScrollView>
    );
}
