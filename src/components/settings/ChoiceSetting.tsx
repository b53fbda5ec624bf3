import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppText, SegmentedChoice, type ChoiceProps } from '../common';

interface ChoiceSettingProps<Value> extends ChoiceProps<Value> {
    description: string;
}

export function ChoiceSetting<Value>({ description, ...choiceProps }: ChoiceSettingProps<Value>): ReactNode {
    return (
        <View style={styles.setting}>
            <View>
                <AppText weight="medium">{choiceProps.label}</AppText>
                <AppText variant="small" tone="muted">
                    {description}
                </AppText>
            </View>
            <SegmentedChoice {...choiceProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    setting: { gap: SPACING.inline, paddingVertical: SPACING.tight },
});
