import { useRouter } from 'expo-router';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortNewestFirst } from '../../domain/calendar';
import { findRecord } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';
import { listActivePitchers } from '../../domain/players';
import { useDatabase } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { CardList } from '../cardList';
import { Chip, EmptyState, Row, Screen } from '../common';
import { NoPitchersState } from '../roster/NoPitchersState';
import { BullpenCard } from './BullpenCard';
import { PitcherStrip } from './PitcherStrip';

export function BullpenListScreen(): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const pitchers = useMemo(() => listActivePitchers(database.pitchers), [database.pitchers]);
    const pitcher = findRecord(pitchers, selectedId);
    const { groups, latestSessions } = useMemo(() => {
        const sessions = sortNewestFirst(database.bullpenSessions.filter(({ pitcherId }) => !pitcher || pitcherId === pitcher.id));
        const [openSessions, endedSessions] = partition(sessions, ({ status }) => status === 'active');
        const allGroups = [
            { title: 'In progress', items: openSessions },
            { title: 'Finished', items: endedSessions },
        ];
        return {
            groups: allGroups.filter(({ items }) => items.length > 0),
            latestSessions: new Set(uniqBy(sessions, 'pitcherId')),
        };
    }, [database.bullpenSessions, pitcher]);
    const newBullpenAction = {
        label: 'New bullpen',
        onPress: () => router.push(pitcher ? `/bullpen/new?pitcherId=${pitcher.id}` : '/bullpen/new'),
        testID: 'start-new-bullpen-button',
    };
    return (
        <Screen
            title="Bullpen"
            isTabRoot
            scrolls={false}
            fab={groups.length > 0 ? { icon: 'plus', ...newBullpenAction } : undefined}
        >
            <CardList
                groups={groups}
                hasFab
                describeGroup={({ items }) => formatQuantity(items.length, 'bullpen')}
                renderCard={(session) => (
                    <BullpenCard database={database} session={session} showsRestStatus={latestSessions.has(session)} />
                )}
                header={
                    <View style={styles.header}>
                        <Row wraps>
                            <Chip label="Availability" icon="calendar-check-outline" onPress={() => router.push('/availability')} />
                            <Chip label="Plans" icon="clipboard-list-outline" onPress={() => router.push('/bullpen/plans')} />
                            <Chip label="Rest rules" icon="bed-outline" onPress={() => router.push('/rest-rules')} />
                        </Row>
                        <PitcherStrip pitchers={pitchers} selectedId={selectedId} onSelect={setSelectedId} />
                    </View>
                }
                emptyState={
                    pitchers.length === 0 ? (
                        <NoPitchersState
                            icon="bullseye-arrow"
                            message="Then chart his bullpens, one tap a pitch, and follow his command."
                        />
                    ) : (
                        <EmptyState
                            icon="bullseye-arrow"
                            title={pitcher ? `No bullpens for ${pitcher.name}` : 'No bullpens yet'}
                            message="Set a target, tap where each pitch goes, and see his command as he throws."
                            action={newBullpenAction}
                        />
                    )
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.list },
});
