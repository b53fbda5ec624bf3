import { useState, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

interface MinHeightViewProps {
    minHeight: number;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Fills its parent with a fixed layout. It scrolls only in a parent lower than `minHeight`, so every control stays reachable. */
export function MinHeightView({ minHeight, style, children }: MinHeightViewProps): ReactNode {
    const [height, setHeight] = useState(Infinity);
    return (
        <ScrollView
            scrollEnabled={height < minHeight}
            nestedScrollEnabled
            persistentScrollbar
            onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
            contentContainerStyle={[{ flex: 1, minHeight }, style]}
        >
            {children}
        </ScrollView>
    );
}
