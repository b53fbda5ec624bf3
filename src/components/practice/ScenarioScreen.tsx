import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollViewInstance } from 'react-native';
import type { Pitcher, PracticeScenario } from '../../domain/model';
import { resolveBatterSide } from '../../domain/players';
import { selectLessonText, selectNextScenario } from '../../domain/practice';
import { DEFAULT_PITCHER } from '../../engine';
import { useDatabase } from '../../hooks/useStore';
import { AppButton, AppText, Columns, Notice, Screen } from '../common';
import { PitchTypeRow } from '../pitch';
import { listCallMarkers, ZonePanel } from '../zone';
import { AnswerScoreCard } from './AnswerScoreCard';
import { ArsenalRow } from './ArsenalRow';
import { RecommendedCallsCard } from './RecommendedCallsCard';
import { ScenarioBrief } from './ScenarioBrief';
import { getScenarioHref } from './scenarioHref';
import { useScenarioAnswer } from './useScenarioAnswer';

interface ScenarioScreenProps {
    scenario: PracticeScenario;
    /** Null for the default arsenal. */
    pitcher: Pitcher | null;
}

const MISSING_PART_MESSAGES = { type: 'Pick a pitch first.', zone: 'Tap the spot where you want it.' };
/** The largest height of the zone panel, as a fraction of each window dimension. */
const MAX_PANEL_RATIOS = { height: 0.39, width: 0.8 };

export function ScenarioScreen({ scenario, pitcher }: ScenarioScreenProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const scrollRef = useRef<ScrollViewInstance>(null);
    const { recommendations, types, selection, missingPart, result, changeSelection, submitAnswer } = useScenarioAnswer(
        scenario,
        pitcher
    );
    const { calls } = recommendations;
    const { throws } = pitcher ?? DEFAULT_PITCHER;
    const batterSide = resolveBatterSide(scenario.hitterBats, throws);
    const { width, height } = useWindowDimensions();
    const panelStyle = { height: Math.min(height * MAX_PANEL_RATIOS.height, width * MAX_PANEL_RATIOS.width) };
    const panelProps = { batterSide, selectedZones: selection.zone && [selection.zone], style: panelStyle };
    const brief = <ScenarioBrief scenario={scenario} pitcherThrows={throws} />;
    useEffect(() => {
        if (result) scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [result]);

    function openNextScenario(): void {
        router.replace(getScenarioHref(selectNextScenario(database, { currentId: scenario.id }).id, pitcher?.id));
    }

    return (
        <Screen
            title={scenario.title}
            subtitle={pitcher?.name ?? 'Default arsenal'}
            width={result ? 'wide' : 'narrow'}
            scrollRef={scrollRef}
            footer={
                <>
                    {missingPart && <Notice tone="error" message={MISSING_PART_MESSAGES[missingPart]} />}
                    <AppButton
                        label={result ? 'Next situation' : 'Make the call'}
                        onPress={result ? openNextScenario : submitAnswer}
                    />
                </>
            }
        >
            {result ? (
                <Columns
                    first={
                        <>
                            <AnswerScoreCard
                                result={result}
                                scenario={scenario}
                                lessonText={selectLessonText(scenario, calls[0], throws)}
                            />
                            <RecommendedCallsCard
                                recommendations={recommendations}
                                answerIndex={result.callIndex}
                                batterSide={batterSide}
                            />
                        </>
                    }
                    second={
                        <>
                            <ZonePanel {...panelProps} targetZone={calls[0].zone} markers={listCallMarkers(calls)} />
                            <AppText variant="small" tone="muted" align="center">
                                Numbers mark the calls. The blue zone is yours.
                            </AppText>
                            {brief}
                        </>
                    }
                />
            ) : (
                <>
                    {brief}
                    <PitchTypeRow
                        types={types}
                        selectedType={selection.type ?? null}
                        onSelect={(type) => changeSelection({ type })}
                    />
                    <ZonePanel
                        {...panelProps}
                        isHighlighted={missingPart === 'zone'}
                        onSelectZone={(zone) => changeSelection({ zone })}
                    />
                    <ArsenalRow pitcher={pitcher} onChange={(pitcherId) => router.setParams({ pitcherId })} />
                </>
            )}
        </Screen>
    );
}
