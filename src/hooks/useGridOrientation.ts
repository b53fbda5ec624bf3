import { useMemo } from 'react';
import type { Side } from '../domain/model';
import type { GridOrientation } from '../domain/zoneGeometry';
import { useAppSelector } from './useStore';

export function useGridOrientation(batterSide: Side): GridOrientation {
    const viewpoint = useAppSelector((state) => state.settings.viewpoint);
    return useMemo(() => ({ batterSide, viewpoint }), [batterSide, viewpoint]);
}
