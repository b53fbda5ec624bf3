import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen. A screen opened by a deep link has no history and goes to Home. */
export function useGoBack(): () => void {
    const router = useRouter();
    return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
