import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasSidePane } from '../../hooks/useHasSidePane';

interface LiveLayout {
    readonly density: 'compact' | 'standard' | 'tablet';
    readonly hasSidebar: boolean;
    readonly showsAppearanceCard: boolean;
    /** The scoreboard scrolls in the height that the entry controls leave, so the pitch count may be out of view. */
    readonly isScoreboardCollapsed: boolean;
}

/** The height that the header and the rows of each density need, each at its minimum. */
const MIN_HEIGHTS = { compact: 640, standard: 740, tablet: 610 };

export function useLiveLayout(): LiveLayout {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const hasSidebar = useHasSidePane();
    const usableHeight = height - insets.top - insets.bottom;
    const preferredDensity = hasSidebar ? 'tablet' : 'standard';
    return {
        density: usableHeight < MIN_HEIGHTS[preferredDensity] ? 'compact' : preferredDensity,
        hasSidebar,
        showsAppearanceCard: hasSidebar && height > width,
        isScoreboardCollapsed: !hasSidebar && usableHeight < MIN_HEIGHTS.compact,
    };
}
