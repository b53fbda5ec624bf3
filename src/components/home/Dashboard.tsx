import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findActiveGame } from '../../domain/game';
import { useDatabase } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { BackupReminder } from '../backup/BackupReminder';
import { AppButton, Columns, Row } from '../common';
import { DamagedOutingsNotice } from '../recovery/DamagedOutingsNotice';
import { ActiveGameCard } from './ActiveGameCard';
import { AvailabilityCard } from './AvailabilityCard';
import { OpenBullpens } from './OpenBullpens';
import { RecentGames } from './RecentGames';
import { ShortcutTiles } from './ShortcutTiles';

export function Dashboard(): ReactNode {
    const router = useRouter();
    const activeGame = findActiveGame(useDatabase().games);
    return (
        <Columns
            first={
                <>
                    <DamagedOutingsNotice />
                    {activeGame && <ActiveGameCard game={activeGame} />}
                    <OpenBullpens />
                    <Row gap={SPACING.list} wraps>
                        <AppButton
                            label="New game"
                            icon="baseball"
                            mode={activeGame ? 'contained-tonal' : 'contained'}
                            onPress={() => router.push('/game/new')}
                            style={styles.startButton}
                            testID="new-game-button"
                        />
                        <AppButton
                            label="New bullpen"
                            icon="bullseye"
                            mode="contained-tonal"
                            onPress={() => router.push('/bullpen/new')}
                            style={styles.startButton}
                            testID="home-new-bullpen-button"
                        />
                    </Row>
                    <AvailabilityCard />
                    <ShortcutTiles />
                    <BackupReminder />
                </>
            }
            second={<RecentGames />}
        />
    );
}

const styles = StyleSheet.create({
    startButton: { flexGrow: 1 },
});
