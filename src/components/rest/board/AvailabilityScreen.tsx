import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findRecord } from '../../../domain/database';
import { formatPlayerName, listActivePitchers } from '../../../domain/players';
import { filterTeamPitchers, listPitcherTeamNames } from '../../../domain/roster';
import { useHasSidePane } from '../../../hooks/useHasSidePane';
import { useDatabase } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppButton, ChoiceChips, getPageStyle, Screen, SectionHeading, Sheet } from '../../common';
import { DamagedOutingsNotice } from '../../recovery/DamagedOutingsNotice';
import { NoPitchersState } from '../../roster/NoPitchersState';
import type { OutingDraft } from '../outingForm';
import { OutingFormSheet } from '../OutingFormSheet';
import { AvailabilityBoard } from './AvailabilityBoard';
import { PitcherAvailability } from './PitcherAvailability';

interface AvailabilityScreenProps {
    initialPitcherId: string | null;
}

export function AvailabilityScreen({ initialPitcherId }: AvailabilityScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const router = useRouter();
    const database = useDatabase();
    const today = useToday();
    const hasSidePane = useHasSidePane();
    const [selectedTeamName, setSelectedTeamName] = useState('');
    const [selectedId, setSelectedId] = useState(initialPitcherId);
    const [outingDraft, setOutingDraft] = useState<OutingDraft | null>(null);
    const { teamNames, teamName, pitchers } = useMemo(() => {
        const activePitchers = listActivePitchers(database.pitchers);
        const names = listPitcherTeamNames({ pitchers: activePitchers });
        const name = names.includes(selectedTeamName) ? selectedTeamName : '';
        return { teamNames: names, teamName: name, pitchers: filterTeamPitchers(activePitchers, name) };
    }, [database.pitchers, selectedTeamName]);
    const pitcher = findRecord(database.pitchers, selectedId) ?? (hasSidePane ? pitchers[0] : undefined);

    if (pitchers.length === 0) {
        return (
            <Screen title="Availability">
                <NoPitchersState
                    icon="calendar-check-outline"
                    message="Then see who can pitch on each of the next seven days, and how many."
                />
            </Screen>
        );
    }

    function openBullpen(sessionId: string): void {
        if (!hasSidePane) setSelectedId(null);
        router.push(`/bullpen/${sessionId}/summary`);
    }

    const openNewOuting = (): void =>
        setOutingDraft({ date: today, pitcherId: pitchers.length === 1 ? pitchers[0]?.id : undefined });
    const details = pitcher && (
        <PitcherAvailability
            database={database}
            pitcher={pitcher}
            today={today}
            onEditOuting={setOutingDraft}
            onOpenBullpen={openBullpen}
        />
    );
    return (
        <Screen
            title="Availability"
            scrolls={false}
            actions={[{ icon: 'tune-variant', label: 'Rest rules', onPress: () => router.push('/rest-rules') }]}
            footer={
                <AppButton
                    label="Add outing without a chart"
                    icon="plus"
                    mode="contained-tonal"
                    onPress={openNewOuting}
                    testID="add-outing-button"
                />
            }
        >
            <View style={styles.columns}>
                <View style={styles.board}>
                    <DamagedOutingsNotice />
                    {teamNames.length > 0 && (
                        <View style={styles.teamFilter}>
                            <ChoiceChips
                                label="Team"
                                options={['', ...teamNames].map((name) => ({ value: name, label: name || 'All teams' }))}
                                value={teamName}
                                onChange={setSelectedTeamName}
                                scrolls
                            />
                        </View>
                    )}
                    <AvailabilityBoard
                        database={database}
                        pitchers={pitchers}
                        today={today}
                        selectedId={pitcher?.id}
                        onSelect={setSelectedId}
                    />
                </View>
                {hasSidePane && pitcher && (
                    <View style={[styles.details, { borderColor: colors.outlineVariant }]}>
                        <ScrollView contentContainerStyle={getPageStyle()}>
                            <SectionHeading title={formatPlayerName(pitcher)} />
                            {details}
                        </ScrollView>
                    </View>
                )}
            </View>
            {!hasSidePane && pitcher && (
                <Sheet title={formatPlayerName(pitcher)} onClose={() => setSelectedId(null)}>
                    {details}
                </Sheet>
            )}
            {outingDraft && <OutingFormSheet draft={outingDraft} onClose={() => setOutingDraft(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    board: { flex: 1.3 },
    details: { flex: 1, borderLeftWidth: 1 },
    teamFilter: { paddingTop: SPACING.list, paddingLeft: SPACING.list },
});
