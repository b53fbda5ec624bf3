import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
    selection: () => selectionAsync(),
    saved: () => impactAsync(ImpactFeedbackStyle.Medium),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
    // A device without a haptic engine rejects; the action that asked for feedback has already succeeded.
    HAPTIC_EFFECTS[effect]().catch(() => undefined);
}

export function useHaptics(): typeof playHaptic {
    return playHaptic;
}
