import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../src/components/common';
import { ExportScreen } from '../src/components/export/ExportScreen';
import { useDatabase } from '../src/hooks/useStore';
import { exportParamsSchema, hasExportSubject } from '../src/reports/export';

export default function ExportRoute(): ReactNode {
    const database = useDatabase();
    const { report: kind, id: subjectId, from, to } = exportParamsSchema.parse(useLocalSearchParams());
    if (subjectId && !hasExportSubject(database, kind, subjectId)) return <MissingRecordScreen recordLabel={kind} />;
    return <ExportScreen initialSelection={{ kind, subjectId, range: { from, to } }} />;
}
