import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Hitter } from '../../domain/model';
import { findTendencies, listAppearancePitches, tallyPitches } from '../../domain/scouting';
import type { HitterAppearance } from '../../domain/statistics';
import { buildHitterFigures, buildTypeTable } from '../../reports/hitter';
import { AppButton, Columns, DataTable, FigureGrid, SectionCard } from '../common';
import { SequencesCard } from '../sequences/SequencesCard';
import { CountResultsCard } from './CountResultsCard';
import { HitterNotesCard } from './HitterNotesCard';
import { SprayChartCard } from './SprayChartCard';
import { TendencyList } from './TendencyList';
import { ZoneRatesCard } from './ZoneRatesCard';

interface ScoutingOverviewProps {
    hitter: Hitter;
    appearances: readonly HitterAppearance[];
}

/** Every card of the Scouting Report above the list of appearances. Memoised, because it computes the statistics. */
export const ScoutingOverview = memo(function ScoutingOverview({ hitter, appearances }: ScoutingOverviewProps): ReactNode {
    const router = useRouter();
    const figures = buildHitterFigures(
        appearances.map(({ appearance }) => appearance),
        listAppearancePitches(appearances)
    );
    const tendencies = findTendencies(tallyPitches(appearances));
    const hasEarlyRead = tendencies.some(({ isStrong }) => !isStrong);
    return (
        <Columns
            first={
                <>
                    <SectionCard>
                        <FigureGrid figures={figures} columnCount={4} testID="hitter-figures" />
                        <AppButton
                            label="Plan a matchup"
                            icon="sword-cross"
                            onPress={() => router.push({ pathname: '/matchup', params: { hitterId: hitter.id } })}
                            testID="matchup-button"
                        />
                    </SectionCard>
                    <SectionCard
                        title="Tendencies"
                        subtitle={hasEarlyRead ? 'Small samples can be chance' : undefined}
                        testID="tendencies-card"
                    >
                        <TendencyList tendencies={tendencies} />
                    </SectionCard>
                    <HitterNotesCard hitter={hitter} />
                    <ZoneRatesCard appearances={appearances} />
                </>
            }
            second={
                <>
                    <SprayChartCard appearances={appearances} />
                    <SectionCard title="Results by pitch">
                        <DataTable table={buildTypeTable(appearances)} testID="type-table" />
                    </SectionCard>
                    <CountResultsCard appearances={appearances} />
                    <SequencesCard hitterId={hitter.id} />
                </>
            }
        />
    );
});
