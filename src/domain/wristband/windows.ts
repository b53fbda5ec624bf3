import type { WindowSize } from '../model';

/** The clear pocket of a wristband, and the largest grid that is legible in it at 8-point type. */
interface WristbandWindow {
    readonly label: string;
    readonly widthInches: number;
    readonly heightInches: number;
    readonly columnDigits: string;
    readonly rowCount: number;
}

export const WRISTBAND_WINDOWS: Record<WindowSize, WristbandWindow> = {
    adult: { label: 'Adult', widthInches: 4.75, heightInches: 2.75, columnDigits: '0123456789', rowCount: 18 },
    youth: { label: 'Youth', widthInches: 3.5, heightInches: 2.25, columnDigits: '1234567', rowCount: 15 },
};

export function formatWindowDimensions(windowSize: WindowSize): string {
    const { widthInches, heightInches } = WRISTBAND_WINDOWS[windowSize];
    return `${widthInches} × ${heightInches} in`;
}

/** Returns how many windows an insert with `codeCount` codes fills. */
export function countWindows(codeCount: number, windowSize: WindowSize): number {
    const { columnDigits, rowCount } = WRISTBAND_WINDOWS[windowSize];
    return Math.ceil(codeCount / (columnDigits.length * rowCount));
}
