import { useKeepAwake } from 'expo-keep-awake';

export function useKeepScreenAwake(): void {
    // Releasing rejects when the lock was never granted, or when Android has already destroyed the activity.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
