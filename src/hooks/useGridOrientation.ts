import type { Side } from '../domain/model';
import type { GridOrientation } from '../domain/zoneGeometry';
import { useAppSelector } from './useStore';

export function useGridOrientation(batterSide: Side): GridOrientation {
    return { batterSide, viewpoint: useAppSelector((state) => state.settings.viewpoint) };
}
