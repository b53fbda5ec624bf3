import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';

export type LiveLayout = 'compact' | 'standard' | 'tablet' | 'tallTablet';

/** The height that the header and the standard rows need, each at its minimum. */
const STANDARD_MIN_HEIGHT = 740;

export function useLiveLayout(): LiveLayout {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    if (useIsTablet()) return height > width ? 'tallTablet' : 'tablet';
    return height - insets.top - insets.bottom < STANDARD_MIN_HEIGHT ? 'compact' : 'standard';
}
