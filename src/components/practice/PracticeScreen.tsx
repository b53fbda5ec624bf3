import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import type { PracticeScenario } from '../../domain/model';
import { findPracticePitcher, getLatestAttempts, listScenarioTopics, selectNextScenario } from '../../domain/practice';
import { computeRate, formatSample } from '../../domain/rate';
import { useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { CardList } from '../cardList';
import { Columns, Screen } from '../common';
import { ArsenalRow } from './ArsenalRow';
import { NextScenarioCard } from './NextScenarioCard';
import { ProgressCard } from './ProgressCard';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioFormSheet } from './ScenarioFormSheet';
import { getScenarioHref } from './scenarioHref';

export function PracticeScreen(): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const showToast = useToast();
    const [pitcherChoice, setPitcherChoice] = useState<{ pitcherId?: string } | null>(null);
    const [form, setForm] = useState<{ scenario?: PracticeScenario } | null>(null);
    const pitcher = pitcherChoice
        ? (findRecord(database.pitchers, pitcherChoice.pitcherId) ?? null)
        : findPracticePitcher(database);
    const topics = useMemo(() => listScenarioTopics(database), [database]);
    const nextScenario = useMemo(() => selectNextScenario(database), [database]);
    const latestAttempts = getLatestAttempts(database.practiceAttempts);

    function openScenario(scenarioId: string): void {
        router.push(getScenarioHref(scenarioId, pitcher?.id));
    }

    function announceSave(scenarioId: string): void {
        showToast({ message: 'Situation saved', action: { label: 'Try it', onPress: () => openScenario(scenarioId) } });
    }

    return (
        <Screen
            title="Practice Situations"
            isTabRoot
            scrolls={false}
            fab={{ icon: 'plus', label: 'New situation', onPress: () => setForm({}), testID: 'add-scenario-button' }}
        >
            <CardList
                hasFab
                groups={topics}
                describeGroup={({ items }) => `${formatSample(computeRate(items, ({ id }) => latestAttempts.has(id)))} answered`}
                renderCard={(scenario: PracticeScenario) => (
                    <ScenarioCard
                        scenario={scenario}
                        latestScore={latestAttempts.get(scenario.id)?.score}
                        onPress={() => openScenario(scenario.id)}
                        onEdit={findRecord(database.practiceScenarios, scenario.id) && (() => setForm({ scenario }))}
                    />
                )}
                header={
                    <Columns
                        first={
                            <>
                                <NextScenarioCard scenario={nextScenario} onPress={() => openScenario(nextScenario.id)} />
                                <ArsenalRow pitcher={pitcher} onChange={(pitcherId) => setPitcherChoice({ pitcherId })} />
                            </>
                        }
                        second={
                            <ProgressCard onSelectBucket={(bucket) => openScenario(selectNextScenario(database, { bucket }).id)} />
                        }
                    />
                }
            />
            {form && <ScenarioFormSheet scenario={form.scenario} onSaved={announceSave} onClose={() => setForm(null)} />}
        </Screen>
    );
}
