import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../../styles/metrics';
import { NAVY, PITCH_TYPE_COLORS, PLATE_COLOR, TARGET_COLORS, WHITE } from '../../styles/palette';

/** Centre x, centre y and radius of each position of the approaching ball. */
const TRAJECTORY = [
    [22, 52, 2],
    [42, 41, 2.6],
    [65, 36, 3.3],
    [90, 38, 4.1],
    [116, 46, 5],
    [142, 60, 6],
    [168, 80, 7.2],
] as const;

/** A breaking ball that reaches a called target, low and away. */
export function WelcomeIllustration(): ReactNode {
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="0 0 320 170" style={StyleSheet.absoluteFill}>
                <Circle cx={160} cy={78} r={150} fill={NAVY[800]} opacity={0.45} />
                <Circle cx={160} cy={78} r={104} fill={NAVY[800]} />
                <Rect x={106} y={18} width={108} height={114} rx={4} fill={NAVY[700]} />
                <Rect x={178} y={94} width={36} height={38} fill={TARGET_COLORS.fill} />
                <Path d="M142 18v114M178 18v114M106 56h108M106 94h108" stroke={NAVY[400]} strokeWidth={1.2} />
                <Rect x={106} y={18} width={108} height={114} rx={4} fill="none" stroke={WHITE} strokeWidth={2.5} />
                <Path d="M108 158h104l-4-8l-48-7l-48 7Z" fill={PLATE_COLOR} />
                {TRAJECTORY.map(([x, y, radius]) => (
                    <Circle key={x} cx={x} cy={y} r={radius} fill={WHITE} opacity={radius / 9} />
                ))}
                <G transform="translate(196 113) rotate(30)">
                    <Circle r={13} fill={WHITE} />
                    <Path d="M-8-10q7 10 0 20M8-10q-7 10 0 20" fill="none" stroke={PITCH_TYPE_COLORS.FB4.fill} strokeWidth={1.6} />
                </G>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        minHeight: 110,
        maxHeight: 230,
        borderRadius: RADIUS.sheet,
        overflow: 'hidden',
        backgroundColor: NAVY[900],
    },
});
