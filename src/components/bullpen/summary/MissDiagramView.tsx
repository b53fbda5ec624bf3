import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { MISS_DIAGRAM_FRAME, type MissDiagram } from '../../../reports/bullpen';
import { FONT_FAMILIES } from '../../../styles/fonts';
import { TARGET_COLORS } from '../../../styles/palette';
import { useAppTheme } from '../../../styles/theme';
import { AppText } from '../../common';

interface MissDiagramViewProps {
    diagram: MissDiagram;
}

const FONT_PROPS = { fontFamily: FONT_FAMILIES.medium, fontSize: MISS_DIAGRAM_FRAME.fontSize };

export function MissDiagramView({ diagram }: MissDiagramViewProps): ReactNode {
    const { colors } = useAppTheme();
    const { sectors, texts, hitCount, caption } = diagram;
    const missLabels = sectors.filter(({ missCount }) => missCount > 0).map(({ missCount, label }) => `${missCount} ${label}`);
    return (
        <>
            <View style={styles.widthLimit}>
                <View
                    accessible
                    role="img"
                    aria-label={[`${hitCount} on target`, ...missLabels].join(', ')}
                    style={styles.frame}
                    testID="miss-diagram"
                >
                    <Svg width="100%" height="100%" viewBox={MISS_DIAGRAM_FRAME.viewBox}>
                        {sectors.map(({ label, trackPath, valuePath }) => (
                            <Fragment key={label}>
                                <Path d={trackPath} fill={colors.surfaceVariant} />
                                <Path d={valuePath} fill={colors.primary} />
                            </Fragment>
                        ))}
                        <Circle r={MISS_DIAGRAM_FRAME.targetRadius} fill={TARGET_COLORS.fill} />
                        <Text {...FONT_PROPS} y={5} textAnchor="middle" fill={TARGET_COLORS.text}>
                            {String(hitCount)}
                        </Text>
                        {texts.map(({ text, x, y, anchor }, index) => (
                            <Text key={index} {...FONT_PROPS} x={x} y={y} textAnchor={anchor} fill={colors.onSurface}>
                                {text}
                            </Text>
                        ))}
                    </Svg>
                </View>
            </View>
            <AppText variant="caption" tone="muted" align="center">
                {caption}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
    widthLimit: { width: '100%', maxWidth: 380, alignSelf: 'center' },
    frame: { width: '100%', aspectRatio: MISS_DIAGRAM_FRAME.aspectRatio },
});
