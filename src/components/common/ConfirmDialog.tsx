import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ConfirmOptions } from '../../hooks/useConfirm';
import { yieldToEventLoop } from '../../hooks/yieldToEventLoop';
import { SPACING } from '../../styles/metrics';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
    options: ConfirmOptions;
    onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps): ReactNode {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, alternative } = options;
    const [isBusy, setIsBusy] = useState(false);

    async function confirmAction(): Promise<void> {
        if (options.showsProgress) {
            setIsBusy(true);
            await yieldToEventLoop();
        }
        onAnswer(true);
    }

    function chooseAlternative(): void {
        onAnswer(false);
        alternative?.onPress();
    }

    return (
        <Overlay label={title} placement="center" onDismiss={() => onAnswer(false)} testID="confirm-dialog">
            <ScrollView style={styles.body} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                <AppText variant="headline" role="heading" aria-level={2}>
                    {title}
                </AppText>
                <AppText tone="muted">{message}</AppText>
                <View style={styles.actions}>
                    {alternative && (
                        <AppButton label={alternative.label} onPress={chooseAlternative} testID="confirm-alternative-button" />
                    )}
                    <AppButton
                        label={confirmLabel}
                        mode={alternative ? 'outlined' : 'contained'}
                        isDestructive={isDestructive}
                        isBusy={isBusy}
                        onPress={() => void confirmAction()}
                        testID="confirm-button"
                    />
                    <AppButton label={cancelLabel} mode="text" onPress={() => onAnswer(false)} testID="cancel-button" />
                </View>
            </ScrollView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    body: { flexGrow: 0 },
    content: { padding: SPACING.section, paddingBottom: SPACING.list, gap: SPACING.list },
    actions: { gap: SPACING.inline, marginTop: SPACING.inline },
});
