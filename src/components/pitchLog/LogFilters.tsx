import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countGamePitches } from '../../domain/game';
import { getPitcherName } from '../../domain/gameEditing';
import { formatOrdinal } from '../../domain/labels';
import { computePitcherLine, formatInningsPitched } from '../../domain/statistics';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { ChoiceChips, DataTable, SectionCard, type ChoiceOption } from '../common';
import type { GameEditor } from './useGameEditor';

/** A number selects that inning. */
export type LogFilter = 'all' | 'problems' | number;

interface LogFiltersProps {
    editor: GameEditor;
    innings: readonly number[];
    problemCount: number;
    filter: LogFilter;
    onChange: (filter: LogFilter) => void;
}

/** A strip of chips above the log on a phone; a side column that also shows each pitcher's totals on a tablet. */
export function LogFilters({ editor, innings, problemCount, filter, onChange }: LogFiltersProps): ReactNode {
    const { colors } = useAppTheme();
    const isTablet = useIsTablet();
    const options: ChoiceOption<LogFilter>[] = [
        { value: 'all', label: 'All' },
        ...(problemCount > 0 ? [{ value: 'problems' as const, label: `${problemCount} to fix` }] : []),
        ...innings.map((inning) => ({ value: inning, label: formatOrdinal(inning) })),
    ];
    const chips = <ChoiceChips label="Show" options={options} value={filter} onChange={onChange} scrolls={!isTablet} />;
    if (!isTablet) return <View style={[styles.strip, { borderColor: colors.outlineVariant }]}>{chips}</View>;

    const rows = [...new Set(editor.log.pitches.map(({ pitcherId }) => pitcherId))].map((pitcherId) => [
        getPitcherName(editor.database, pitcherId),
        formatInningsPitched(computePitcherLine(editor.steps, pitcherId).outCount),
        String(countGamePitches(editor.steps, pitcherId)),
    ]);
    return (
        <ScrollView style={styles.column} contentContainerStyle={styles.columnContent}>
            <SectionCard title="Show">{chips}</SectionCard>
            {rows.length > 0 && (
                <SectionCard title="Pitchers">
                    <DataTable table={{ columns: ['Pitcher', 'IP', 'Pitches'], rows }} />
                </SectionCard>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { paddingLeft: SPACING.page, paddingVertical: SPACING.inline, borderBottomWidth: 1 },
    column: { width: 300, flexGrow: 0, flexShrink: 0 },
    columnContent: { gap: SPACING.list, padding: SPACING.page, paddingRight: 0 },
});
