import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
    if (!executablePath)
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

export const VIEWPORTS = {
    phone: { width: 390, height: 763 },
    compact: { width: 375, height: 647 },
    tablet: { width: 1180, height: 820 },
    tabletPortrait: { width: 820, height: 1180 },
};
