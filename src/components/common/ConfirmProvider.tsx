import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './OverlayHost';

interface ConfirmProviderProps {
    children: ReactNode;
}

interface ConfirmRequest {
    options: ConfirmOptions;
    resolve: (isConfirmed: boolean) => void;
}

/** Provides `useConfirm`. The overlay host sits inside it, so that a sheet can ask for a confirmation too. */
export function ConfirmProvider({ children }: ConfirmProviderProps): ReactNode {
    const [request, setRequest] = useState<ConfirmRequest | null>(null);
    const confirm = useCallback<Confirm>((options) => new Promise((resolve) => setRequest({ options, resolve })), []);

    function answerRequest(isConfirmed: boolean): void {
        setRequest(null);
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={confirm}>
            <OverlayHost>
                {children}
                {request && <ConfirmDialog options={request.options} onAnswer={answerRequest} />}
            </OverlayHost>
        </ConfirmContext>
    );
}
