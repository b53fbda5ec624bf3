import type { Settings } from '../domain/model';
import { useAppDispatch, useAppSelector } from './useStore';
import { changeSettings } from '../state/settings/settingsThunks';

export function useSetting<Name extends keyof Settings>(
    name: Name
): { value: Settings[Name]; onChange: (value: Settings[Name]) => void } {
    const dispatch = useAppDispatch();
    return {
        value: useAppSelector((state) => state.settings[name]),
        onChange: (value) => dispatch(changeSettings({ [name]: value })),
    };
}
