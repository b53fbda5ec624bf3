import { useState, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

interface MinHeightViewProps {
    minHeight: number;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Fills its parent with a fixed layout. It scrolls only in a parent lower than `minHeight`, so every control stays reachable. */
export function MinHeightView({ minHeight, style, children }: MinHeightViewProps): ReactNode {
    const [scrolls, setScrolls] = useState(false);
    return (
        <ScrollView
            scrollEnabled={scrolls}
            nestedScrollEnabled
            persistentScrollbar
            onLayout={({ nativeEvent }) => setScrolls(Math.round(nativeEvent.layout.height) < minHeight)}
            contentContainerStyle={[{ flex: 1, minHeight }, style]}
        >
            {children}
        </ScrollView>
    );
}
