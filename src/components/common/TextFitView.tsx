import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { FontScaleLimitContext } from './AppText';

interface TextFitViewProps extends Omit<ViewProps, 'onLayout'> {
    /** The size that the longest content needs at font scale 1. */
    contentSize: { readonly width: number; readonly height: number };
}

/** A view sized by its parent. Its text follows the system font scale only as far as that size allows. */
export function TextFitView({ contentSize, children, ...viewProps }: TextFitViewProps): ReactNode {
    const { fontScale } = useWindowDimensions();
    const [size, setSize] = useState({ width: 0, height: 0 });
    const fontScaleLimit = Math.max(1, Math.min(size.width / contentSize.width, size.height / contentSize.height));

    function recordSize({ nativeEvent }: LayoutChangeEvent): void {
        // The condition spares a second render at the default font scale.
        if (fontScale > 1) setSize(nativeEvent.layout);
    }

    // The key repeats the layout event when the system font scale changes.
    return (
        <View key={fontScale} onLayout={recordSize} {...viewProps}>
            <FontScaleLimitContext value={fontScaleLimit}>{children}</FontScaleLimitContext>
        </View>
    );
}
