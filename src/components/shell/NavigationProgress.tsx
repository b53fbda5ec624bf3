import { unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PLATE_COLOR } from '../../styles/palette';

/** A line across the top of the header while the next screen renders. */
export function NavigationProgress(): ReactNode {
    const { top } = useSafeAreaInsets();
    return useIsNavigating() && <View role="progressbar" aria-label="Opening" style={[styles.line, { top }]} />;
}

const styles = StyleSheet.create({
    line: { position: 'absolute', left: 0, right: 0, height: 4, backgroundColor: PLATE_COLOR, pointerEvents: 'none' },
});
