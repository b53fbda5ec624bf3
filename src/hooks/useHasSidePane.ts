import { useWindowDimensions } from 'react-native';
import { useIsTablet } from './useIsTablet';

const MIN_WIDTH = 720;

/** Whether two panes of phone width fit side by side. A small tablet held upright has room for one. */
export function useHasSidePane(): boolean {
    const { width } = useWindowDimensions();
    return useIsTablet() && width >= MIN_WIDTH;
}
