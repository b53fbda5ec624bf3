import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countPlanPitches } from '../../domain/bullpen';
import type { PlanStep } from '../../domain/model';
import { PITCH_TYPE_COLORS } from '../../styles/palette';

interface PlanBarProps {
    steps: readonly PlanStep[];
    /** The pitches after these are drawn faintly. By default none are. */
    thrownCount?: number;
}

/** A plan as a bar with one segment per step, in the colour of its pitch type. */
export function PlanBar({ steps, thrownCount = Infinity }: PlanBarProps): ReactNode {
    return (
        <View aria-hidden style={styles.bar}>
            {steps.map(({ type, pitchCount }, index) => {
                const backgroundColor = PITCH_TYPE_COLORS[type].fill;
                const progress = clamp((thrownCount - countPlanPitches(steps.slice(0, index))) / pitchCount, 0, 1);
                return (
                    <View key={index} style={[styles.segment, { flex: pitchCount }]}>
                        <View style={{ backgroundColor, width: `${progress * 100}%` }} />
                        <View style={[styles.remainder, { backgroundColor }]} />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, height: 6 },
    segment: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
    remainder: { flex: 1, opacity: 0.25 },
});
