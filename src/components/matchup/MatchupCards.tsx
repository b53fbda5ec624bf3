import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Hitter, Pitcher } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { buildMatchupReport } from '../../reports/matchup';
import { Columns, ListRow, SectionCard } from '../common';
import { TendencyList } from '../scouting/TendencyList';
import { SequencesCard } from '../sequences/SequencesCard';
import { BestPitchesCard } from './BestPitchesCard';
import { MatchupHistoryCard } from './MatchupHistoryCard';
import { SequencePlanCard } from './SequencePlanCard';
import { WeakZonesCard } from './WeakZonesCard';

interface MatchupCardsProps {
    pitcher: Pitcher;
    hitter: Hitter;
}

export function MatchupCards({ pitcher, hitter }: MatchupCardsProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const report = useMemo(() => buildMatchupReport(database, pitcher, hitter), [database, pitcher, hitter]);
    const { batterSide, weaknesses } = report;
    return (
        <Columns
            first={
                <>
                    <SequencePlanCard plan={report.plan} pitcher={pitcher} hitter={hitter} batterSide={batterSide} />
                    <SequencesCard pitcherId={pitcher.id} hitterId={hitter.id} />
                    <MatchupHistoryCard history={report.history} />
                </>
            }
            second={
                <>
                    <WeakZonesCard weaknesses={weaknesses} batterSide={batterSide} />
                    {weaknesses.tendencies.length > 0 && (
                        <SectionCard title="Tendencies">
                            <TendencyList tendencies={weaknesses.tendencies} initialCount={3} />
                        </SectionCard>
                    )}
                    <BestPitchesCard bestPitches={report.bestPitches} batterSide={batterSide} />
                    <SectionCard>
                        <View>
                            <ListRow
                                icon="clipboard-text-search-outline"
                                title="Scouting report"
                                description={hitter.name}
                                onPress={() => router.push(`/hitter/${hitter.id}`)}
                            />
                            {hitter.teamName.trim() !== '' && (
                                <ListRow
                                    icon="card-text-outline"
                                    title="Dugout card"
                                    description={hitter.teamName}
                                    onPress={() =>
                                        router.push({
                                            pathname: '/dugout-card',
                                            params: { team: hitter.teamName, pitcherId: pitcher.id },
                                        })
                                    }
                                />
                            )}
                        </View>
                    </SectionCard>
                </>
            }
        />
    );
}
