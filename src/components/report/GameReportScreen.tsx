import { useRouter } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { memo, useMemo, useState, type ReactNode } from 'react';
import type { ChartedAppearance } from '../../domain/game';
import { formatQuantity } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { createDraftFromAppearance } from '../../domain/sequences';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { buildGameReport } from '../../reports/game/gameReport';
import { setGameNotes } from '../../state/games/gameThunks';
import { ActionMenuSheet } from '../cardList';
import { DeferredContent, Notice, Screen } from '../common';
import { NotesCard } from '../form';
import { FinalScoreSheet } from '../games/FinalScoreSheet';
import { SequenceFormSheet } from '../sequences/SequenceFormSheet';
import { HitterSection } from './HitterSection';
import { PitchingSection } from './PitchingSection';
import { ScoreCard } from './ScoreCard';
import { useGameActions } from './useGameActions';

interface GameReportScreenProps {
    game: Game;
    initialPitcherId?: string;
}

// Each keystroke in the notes replaces `game` and rebuilds the report. Comparing by value spares these sections the render.
const MemoizedPitchingSection = memo(PitchingSection, isEqual);
const MemoizedHitterSection = memo(HitterSection, isEqual);

export function GameReportScreen({ game, initialPitcherId }: GameReportScreenProps): ReactNode {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const router = useRouter();
    const menuActions = useGameActions(game);
    const [openSheet, setOpenSheet] = useState<'menu' | 'score' | null>(null);
    const [keptAppearance, setKeptAppearance] = useState<ChartedAppearance | null>(null);
    const report = useMemo(() => buildGameReport(database, game), [database, game]);
    const gameId = game.id;
    const isActive = game.status === 'active';
    const closeSheet = (): void => setOpenSheet(null);
    return (
        <Screen
            title={isActive ? 'Game Report' : 'Post-Game Report'}
            width="wide"
            actions={[
                { icon: 'dots-vertical', label: 'Game menu', onPress: () => setOpenSheet('menu'), testID: 'report-menu-button' },
            ]}
            fab={{
                icon: 'export-variant',
                label: 'Export',
                onPress: () => router.push(`/export?report=game&id=${gameId}`),
                testID: 'export-button',
            }}
        >
            <ScoreCard
                report={report}
                action={
                    isActive
                        ? { label: 'Resume', icon: 'play', onPress: () => router.dismissTo(`/game/${gameId}/live`) }
                        : { label: 'Edit score', icon: 'pencil-outline', onPress: () => setOpenSheet('score') }
                }
            />
            {report.problemCount > 0 && (
                <Notice
                    tone="warning"
                    message={`The pitch log has ${formatQuantity(report.problemCount, 'problem')} that may affect these figures.`}
                    action={{ label: 'Fix', onPress: () => router.push(`/game/${gameId}/log`) }}
                />
            )}
            <MemoizedPitchingSection
                gameId={gameId}
                isActive={isActive}
                initialPitcherId={initialPitcherId}
                pitchers={report.pitchers}
                boxRows={report.boxRows}
            />
            <NotesCard
                initialNotes={game.notes}
                placeholder="What to keep, and what to work on"
                onChange={(notes) => dispatch(setGameNotes({ gameId, notes }))}
            />
            <DeferredContent>
                <MemoizedHitterSection gameId={gameId} hitters={report.hitters} onKeepSequence={setKeptAppearance} />
            </DeferredContent>
            {keptAppearance && (
                <SequenceFormSheet
                    initialValues={createDraftFromAppearance({ ...keptAppearance, game })}
                    onClose={() => setKeptAppearance(null)}
                />
            )}
            {openSheet === 'menu' && <ActionMenuSheet title={`vs ${game.opponent}`} actions={menuActions} onClose={closeSheet} />}
            {openSheet === 'score' && <FinalScoreSheet game={game} onClose={closeSheet} />}
        </Screen>
    );
}
