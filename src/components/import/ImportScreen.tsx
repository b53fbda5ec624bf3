import { useRef, useState, type ReactNode } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useServices';
import { ImportError } from '../../importers/ImportError';
import { ImportSession } from '../../importers/ImportSession';
import { openPastedText, type ImportDocument } from '../../importers/openText';
import type { PlayerRole } from '../../importers/sources/ImportSource';
import { openImportFile } from '../../state/imports/importFiles';
import { Columns, Notice, ProgressDialog, Screen } from '../common';
import { CompletedImportCard } from './CompletedImportCard';
import { PasteRosterSheet } from './PasteRosterSheet';
import { PreviewScreen, type OpenedSource } from './PreviewScreen';
import { SourcePicker } from './SourcePicker';
import { SupportedSourcesCard } from './SupportedSourcesCard';
import { useLastImport, type CompletedImport } from './useLastImport';

interface ImportScreenProps {
    /** How the players of a roster are added until the user chooses. */
    initialRole: PlayerRole;
}

export function ImportScreen({ initialRole }: ImportScreenProps): ReactNode {
    const { filePicker, ids } = useServices();
    const { progress, runWithProgress } = useProgress();
    const { lastImport, setLastImport, undoLastImport } = useLastImport();
    const [source, setSource] = useState<OpenedSource | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [isPasting, setIsPasting] = useState(false);
    const [draftText, setDraftText] = useState('');
    const isPickerOpen = useRef(false);

    function showPreview(title: string, document: ImportDocument, pastedText?: string): void {
        setErrorMessage(null);
        setSource({ id: ids.createId(), title, session: new ImportSession(document), pastedText });
    }

    function showError(error: unknown): void {
        setSource(null);
        setErrorMessage(error instanceof ImportError ? error.message : 'That file couldn’t be read. Choose it again.');
    }

    async function pickFile(): Promise<void> {
        // The system picker rejects a second call while it is open.
        if (isPickerOpen.current) return;
        isPickerOpen.current = true;
        try {
            const file = await filePicker.pickFile();
            if (file)
                showPreview(
                    file.fileName,
                    await runWithProgress('Opening the file', (onProgress) => openImportFile(file, onProgress))
                );
        } catch (error) {
            showError(error);
        } finally {
            isPickerOpen.current = false;
        }
    }

    function previewText(text: string): void {
        setDraftText(text);
        try {
            showPreview('Pasted text', openPastedText(text), text);
        } catch (error) {
            showError(error);
        }
    }

    function finishImport(completedImport?: CompletedImport): void {
        if (completedImport) setLastImport(completedImport);
        setDraftText('');
        setSource(null);
    }

    return (
        <>
            {source ? (
                <PreviewScreen
                    key={source.id}
                    source={source}
                    initialRole={initialRole}
                    onReplace={source.pastedText === undefined ? pickFile : () => setIsPasting(true)}
                    onFinish={finishImport}
                    onError={showError}
                />
            ) : (
                <Screen title="Import" width="wide">
                    {errorMessage && <Notice tone="error" message={`${errorMessage} Nothing was changed.`} testID="import-error" />}
                    <Columns
                        first={
                            <>
                                {lastImport && <CompletedImportCard completedImport={lastImport} onUndo={undoLastImport} />}
                                <SourcePicker
                                    isFollowUp={lastImport !== undefined}
                                    onPickFile={() => void pickFile()}
                                    onPaste={() => setIsPasting(true)}
                                />
                            </>
                        }
                        second={<SupportedSourcesCard />}
                    />
                </Screen>
            )}
            {isPasting && <PasteRosterSheet initialText={draftText} onSubmit={previewText} onClose={() => setIsPasting(false)} />}
            <ProgressDialog progress={progress} />
        </>
    );
}
