import { getOutingLog } from '../../src/domain/database';
import { getGameReplay, getGameScore } from '../../src/domain/game';
import { editGame, reopenGame, setPitchVelocities, undoGameEdit } from '../../src/state/games/gameEditThunks';
import { deleteGame, endGame, recordGameEntry, setGameNotes, startGame, undoGameEntry } from '../../src/state/games/gameThunks';
import { createRandomCommand } from '../builders/randomCommands';
import { createRandomEdits } from '../builders/randomEdits';
import { buildLineup } from '../builders/records';
import { TEAM_NAMES, type ActionContext, type WeightedActions } from './actionContext';

/** Charting and editing both need a pitcher on the roster. */
function pickGame({ database, pickItem }: ActionContext, status?: 'active') {
    return pickItem(database.games.filter((game) => database.pitchers.length > 0 && game.status === (status ?? game.status)));
}

export const GAME_ACTIONS: WeightedActions = {
    startGame: [
        3,
        ({ database, dispatch, pickItem, today }) => {
            const newHitters = buildLineup(pickItem([0, 0, 3]));
            const hitterIds = [...database.hitters.slice(0, pickItem([0, 0, 9])), ...newHitters].map(({ id }) => id);
            const startingPitcherId = pickItem(database.pitchers).id;
            dispatch(
                startGame({ date: today, opponent: pickItem(TEAM_NAMES), level: '14U', startingPitcherId, hitterIds, newHitters })
            );
        },
    ],
    recordGameEntry: [
        70,
        (context) => {
            const { database, dispatch, random } = context;
            const game = pickGame(context, 'active');
            const command = createRandomCommand(database, getGameReplay(database, game), random);
            dispatch(recordGameEntry({ gameId: game.id, command }));
        },
    ],
    undoGameEntry: [8, (context) => context.dispatch(undoGameEntry(pickGame(context, 'active').id))],
    endGame: [
        1,
        (context) => {
            const game = pickGame(context);
            context.dispatch(endGame({ gameId: game.id, score: { ...getGameScore(context.database, game), ourRuns: 3 } }));
        },
    ],
    reopenGame: [
        1,
        ({ database, dispatch, pickItem, today }) =>
            dispatch(reopenGame({ gameId: pickItem(database.games).id, resumeDate: pickItem([null, today]) })),
    ],
    setGameNotes: [
        1,
        ({ database, dispatch, pickItem }) => dispatch(setGameNotes({ gameId: pickItem(database.games).id, notes: 'Windy' })),
    ],
    deleteGame: [2, ({ database, dispatch, pickItem }) => dispatch(deleteGame(pickItem(database.games).id))],
    editGame: [
        8,
        (context) => {
            const { database, dispatch, random } = context;
            const game = pickGame(context);
            const edits = createRandomEdits(database, getGameReplay(database, game), random);
            if (edits.length > 0)
                dispatch(editGame({ gameId: game.id, edits, label: 'Edited' }, getOutingLog(database.outings, game.id)));
        },
    ],
    undoGameEdit: [5, ({ store, dispatch, pickItem }) => dispatch(undoGameEdit(pickItem(store.getState().editHistory.slice(-1))))],
    setPitchVelocities: [
        2,
        ({ database, dispatch, pickItem }) => {
            const outingId = pickItem([...database.games, ...database.bullpenSessions]).id;
            const pitch = pickItem(getOutingLog(database.outings, outingId).pitches);
            dispatch(setPitchVelocities({ outingId, velocities: { [pitch.id]: pickItem([null, 30, 68.4, 110]) } }));
        },
    ],
};
