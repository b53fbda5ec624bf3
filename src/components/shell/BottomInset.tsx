import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';

interface BottomInsetProps {
    children: ReactNode;
}

/** Keeps a root screen that has no tab bar beneath it clear of the home bar. */
export function BottomInset({ children }: BottomInsetProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <SafeAreaView edges={['bottom']} style={[styles.area, { backgroundColor: colors.background }]}>
            {children}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
});
