import { useState } from 'react';
import type { HtmlDocument, Services, TextFile } from '../services/types';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Both functions resolve to whether the share sheet opened. They never reject. */
export interface ShareExport {
    readonly sharePdf: (buildDocument: () => HtmlDocument) => Promise<boolean>;
    /** `onShared` runs when the share sheet closes, also after a retry. */
    readonly shareFile: (buildFile: () => TextFile | Promise<TextFile>, onShared?: () => void) => Promise<boolean>;
    readonly isSharing: boolean;
}

/** Shared by every caller, because a second concurrent share throws on Android. */
const busyServices = new WeakSet<Services>();

/** Builds a file and opens the share sheet. A concurrent call is ignored, and a failure shows a toast with Retry. */
export function useShareExport(): ShareExport {
    const services = useServices();
    const showToast = useToast();
    const [isSharing, setIsSharing] = useState(false);

    async function runExport(share: () => Promise<void>): Promise<boolean> {
        if (busyServices.has(services)) return false;
        busyServices.add(services);
        setIsSharing(true);
        try {
            // Building a large file blocks the thread, so the busy state is rendered first.
            await yieldToEventLoop();
            await share();
            return true;
        } catch {
            showToast({ message: 'The export didn’t work.', action: { label: 'Retry', onPress: () => void runExport(share) } });
            return false;
        } finally {
            busyServices.delete(services);
            setIsSharing(false);
        }
    }

    return {
        isSharing,
        sharePdf: (buildDocument) => runExport(() => services.print.sharePdf(buildDocument())),
        shareFile: (buildFile, onShared) =>
            runExport(async () => {
                await services.share.shareFile(await buildFile());
                onShared?.();
            }),
    };
}
