import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { formatQuantity } from '../../domain/labels';
import { formatPercent } from '../../domain/rate';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import {
    createDefaultChoices,
    type ImportChoices,
    type ImportPreview,
    type ImportSession,
    type OpenQuestion,
} from '../../importers/ImportSession';
import type { PlayerRole } from '../../importers/sources/ImportSource';
import { applyImport } from '../../state/imports/importThunks';
import { RADIUS, SPACING } from '../../styles/metrics';
import { AppButton, DetailRow, IconAction, ProgressDialog, Screen, SectionCard } from '../common';
import { describeTotals } from './importLabels';
import { PreviewCards } from './PreviewCards';
import { useImportPreview } from './useImportPreview';
import type { CompletedImport } from './useLastImport';

/** A picked file or pasted text that has been recognised. */
export interface OpenedSource {
    readonly id: string;
    readonly title: string;
    readonly session: ImportSession;
    readonly pastedText?: string;
}

interface PreviewScreenProps {
    source: OpenedSource;
    initialRole: PlayerRole;
    /** Picks another file, or edits the pasted text. */
    onReplace: () => void;
    /** `completedImport` is undefined when there was nothing to add. */
    onFinish: (completedImport?: CompletedImport) => void;
    onError: (error: unknown) => void;
}

const QUESTION_LABELS: Record<OpenQuestion, string> = {
    columns: 'Choose the columns first',
    dateOrder: 'Choose the date first',
    speedUnit: 'Choose mph or km/h first',
    team: 'Choose your team first',
};

const CHANGE_FILE_ACTION = { icon: 'folder-open-outline', label: 'Choose another file', testID: 'import-file-button' } as const;
const EDIT_TEXT_ACTION = { icon: 'pencil-outline', label: 'Edit the text', testID: 'import-paste-button' } as const;

function getSubmitLabel({ openQuestion, plan }: ImportPreview): string {
    if (openQuestion) return QUESTION_LABELS[openQuestion];
    const totalText = describeTotals(plan.totals, 1);
    return totalText ? `Import ${totalText}` : 'Done';
}

export function PreviewScreen({ source, initialRole, onReplace, onFinish, onError }: PreviewScreenProps): ReactNode {
    const { title, session, pastedText } = source;
    const dispatch = useAppDispatch();
    const today = useToday();
    const [choices, setChoices] = useState(() => ({ ...createDefaultChoices(today), role: initialRole }));
    const [isSaving, setIsSaving] = useState(false);
    const { preview, isCurrent, fraction } = useImportPreview(session, choices, { isPaused: isSaving, onError });
    const changeChoices = useCallback(
        (changes: Partial<ImportChoices>) => setChoices((current) => ({ ...current, ...changes })),
        []
    );
    useDiscardGuard(pastedText !== undefined || choices.mapping !== null || choices.players.size + choices.opponentNames.size > 0);

    async function submitImport(): Promise<void> {
        if (!preview || describeTotals(preview.plan.totals) === '') return onFinish();
        setIsSaving(true);
        onFinish({ ...(await dispatch(applyImport(preview.plan.changes))), title, totals: preview.plan.totals });
    }

    const isReading = !isCurrent && !isSaving;
    const rowCount = preview?.reading?.table.records.length;
    const statusText =
        isReading && fraction > 0 ? `Reading ${formatPercent(fraction)}` : rowCount && formatQuantity(rowCount, 'row');
    return (
        <Screen
            title="Import"
            width="wide"
            footer={
                preview && (
                    <AppButton
                        label={getSubmitLabel(preview)}
                        isBusy={isReading && fraction > 0}
                        disabled={!isCurrent || isSaving || preview.openQuestion !== undefined}
                        onPress={submitImport}
                        testID="import-submit-button"
                    />
                )
            }
        >
            <SectionCard style={styles.sourceCard}>
                <DetailRow
                    icon={pastedText === undefined ? 'file-document-outline' : 'content-paste'}
                    title={title}
                    description={[session.document.formatName, statusText].filter(Boolean).join(' · ')}
                >
                    <IconAction {...(pastedText === undefined ? CHANGE_FILE_ACTION : EDIT_TEXT_ACTION)} onPress={onReplace} />
                </DetailRow>
                {isReading && (
                    <View style={styles.progress}>
                        <ProgressBar aria-label="Reading" animatedValue={fraction} style={styles.progressBar} />
                    </View>
                )}
            </SectionCard>
            {preview && <PreviewCards preview={preview} choices={choices} onChange={changeChoices} />}
            <ProgressDialog progress={isSaving ? { title: 'Importing', fraction: null } : null} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    sourceCard: { paddingVertical: SPACING.inline },
    progress: { position: 'absolute', left: SPACING.page, right: SPACING.page, bottom: SPACING.tight, height: 4 },
    progressBar: { borderRadius: RADIUS.pill },
});
