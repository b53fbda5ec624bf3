import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { runTaskWithProgress } from '../../domain/task';
import { useProgress } from '../../hooks/useProgress';
import { useShareExport } from '../../hooks/useShareExport';
import { useDatabase } from '../../hooks/useStore';
import type { ExportPlan } from '../../reports/export';
import { buildPitchCsv } from '../../reports/pitchCsv';
import { AppButton, ProgressDialog, Row } from '../common';

interface ExportButtonsProps {
    plan: ExportPlan | undefined;
    includesNotes: boolean;
}

/** One button per format, so that choosing the format also starts the export. */
export function ExportButtons({ plan, includesNotes }: ExportButtonsProps): ReactNode {
    const database = useDatabase();
    const csvExport = useShareExport();
    const pdfExport = useShareExport();
    const buildPdf = plan?.buildPdf;
    const { progress, runWithProgress } = useProgress();

    function shareCsv({ outings, fileNameParts }: ExportPlan): Promise<boolean> {
        return csvExport.shareFile(() =>
            runWithProgress('Preparing the CSV', (onProgress) =>
                runTaskWithProgress(buildPitchCsv(database, outings, fileNameParts), onProgress)
            )
        );
    }

    return (
        <Row wraps>
            <AppButton
                label="Export CSV"
                icon="table"
                mode="contained-tonal"
                disabled={!buildPdf}
                isBusy={csvExport.isSharing}
                onPress={() => plan && void shareCsv(plan)}
                style={styles.button}
                testID="export-csv-button"
            />
            <AppButton
                label="Export PDF"
                icon="file-document-outline"
                disabled={!buildPdf}
                isBusy={pdfExport.isSharing}
                onPress={() => buildPdf && void pdfExport.sharePdf(() => buildPdf(includesNotes))}
                style={styles.button}
                testID="export-pdf-button"
            />
            {/* A short export reports no fraction, so no dialog flashes. */}
            {progress?.fraction !== null && <ProgressDialog progress={progress} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
