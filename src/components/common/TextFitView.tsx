import clamp from 'lodash/clamp';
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
    const [fontScaleLimit, setFontScaleLimit] = useState(1);

    function fitText({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // The upper bound spares a second render at the default font scale.
        setFontScaleLimit(clamp(Math.min(layout.width / contentSize.width, layout.height / contentSize.height), 1, fontScale));
    }

    // The key repeats the layout event when the system font scale changes.
    return (
        <View key={fontScale} onLayout={fitText} {...viewProps}>
            <FontScaleLimitContext value={fontScaleLimit}>{children}</FontScaleLimitContext>
        </View>
    );
}
