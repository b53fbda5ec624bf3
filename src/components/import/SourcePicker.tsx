import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppButton, AppIcon, AppText, SectionCard } from '../common';

interface SourcePickerProps {
    /** Makes the card secondary, below the result of an import. */
    isFollowUp: boolean;
    onPickFile: () => void;
    onPaste: () => void;
}

export function SourcePicker({ isFollowUp, onPickFile, onPaste }: SourcePickerProps): ReactNode {
    return (
        <SectionCard title={isFollowUp ? 'Import more' : undefined}>
            {!isFollowUp && (
                <View style={styles.introduction}>
                    <AppIcon name="file-import-outline" size={48} tone="primary" />
                    <AppText variant="headline" align="center" role="heading" aria-level={2}>
                        Bring in your history
                    </AppText>
                    <AppText tone="muted" align="center">
                        You see what will be added first, and the file never leaves this phone.
                    </AppText>
                </View>
            )}
            <AppButton
                label="Choose a file"
                icon="folder-open-outline"
                mode={isFollowUp ? 'outlined' : 'contained'}
                onPress={onPickFile}
                testID="import-file-button"
            />
            <AppButton label="Paste a roster" icon="content-paste" mode="outlined" onPress={onPaste} testID="import-paste-button" />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    introduction: { alignItems: 'center', gap: SPACING.tight, paddingVertical: SPACING.tight },
});
