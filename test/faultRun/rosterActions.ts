import { ZONES } from '../../src/domain/model';
import { deleteSequence, saveSequence } from '../../src/state/pitchSequences/pitchSequenceThunks';
import { deleteHitter, deletePitcher, mergeHitters } from '../../src/state/playerRemoval/playerRemovalThunks';
import {
    saveHitter,
    saveOpponentName,
    savePitcher,
    setHitterArchived,
    setPitcherArchived,
} from '../../src/state/roster/rosterThunks';
import { deleteNote, saveNote } from '../../src/state/scoutingNotes/scoutingNoteThunks';
import { createWristbandCard, deleteWristbandCard } from '../../src/state/wristband/wristbandThunks';
import { PLAYER_NAMES, TEAM_NAMES, type WeightedActions } from './actionContext';

export const ROSTER_ACTIONS: WeightedActions = {
    savePitcher: [
        3,
        ({ database, dispatch, pickItem }) =>
            dispatch(
                savePitcher({
                    pitcherId: pickItem([null, null, ...database.pitchers])?.id,
                    details: {
                        name: pickItem(PLAYER_NAMES),
                        throws: pickItem(['L', 'R']),
                        arsenal: ['FB4', pickItem(['SL', 'CB', 'CH'])],
                        pitchLimit: pickItem([20, 85, 150]),
                        jerseyNumber: pickItem(['', '00', '12']),
                        teamName: pickItem(['', 'Moles']),
                        restRuleSetId: null,
                    },
                })
            ),
    ],
    saveHitter: [
        3,
        ({ database, dispatch, pickItem }) => {
            const details = {
                name: pickItem(PLAYER_NAMES),
                bats: pickItem(['L', 'R', 'S']),
                jerseyNumber: pickItem(['', '7']),
                teamName: pickItem(TEAM_NAMES),
            };
            dispatch(saveHitter({ hitterId: pickItem([null, ...database.hitters.slice(-2)])?.id, details }));
        },
    ],
    setPitcherArchived: [
        0.5,
        ({ database, dispatch, pickItem }) =>
            dispatch(setPitcherArchived({ id: pickItem(database.pitchers).id, isArchived: pickItem([true, false]) })),
    ],
    setHitterArchived: [
        0.5,
        ({ database, dispatch, pickItem }) =>
            dispatch(setHitterArchived({ id: pickItem(database.hitters).id, isArchived: pickItem([true, false]) })),
    ],
    saveOpponentName: [
        0.5,
        ({ dispatch, pickItem }) => dispatch(saveOpponentName({ teamName: pickItem(TEAM_NAMES), newName: pickItem(TEAM_NAMES) })),
    ],
    deletePitcher: [1, ({ database, dispatch, pickItem }) => dispatch(deletePitcher(pickItem(database.pitchers).id))],
    deleteHitter: [3, ({ database, dispatch, pickItem }) => dispatch(deleteHitter(pickItem(database.hitters).id))],
    mergeHitters: [
        3,
        ({ database, dispatch, pickItem }) => {
            const keptId = pickItem(database.hitters).id;
            dispatch(mergeHitters({ keptId, duplicateId: pickItem(database.hitters.filter(({ id }) => id !== keptId)).id }));
        },
    ],
    saveNote: [
        2,
        ({ database, dispatch, pickItem }) =>
            dispatch(saveNote({ hitterId: pickItem(database.hitters).id, text: pickItem(['Bunts.\n"Fast"', '投'.repeat(1000)]) })),
    ],
    deleteNote: [1, ({ database, dispatch, pickItem }) => dispatch(deleteNote(pickItem(database.scoutingNotes).id))],
    saveSequence: [
        2,
        ({ database, dispatch, pickItem }) => {
            const players = { pitcherId: pickItem(database.pitchers).id, hitterId: pickItem(database.hitters).id };
            const owners = pickItem([players, { ...players, pitcherId: null }, { ...players, hitterId: null }]);
            dispatch(saveSequence({ name: 'Up and in', calls: [{ type: 'OTHER', zone: pickItem(ZONES) }], ...owners }));
        },
    ],
    deleteSequence: [1, ({ database, dispatch, pickItem }) => dispatch(deleteSequence(pickItem(database.pitchSequences).id))],
    createWristbandCard: [
        1,
        ({ database, dispatch, pickItem }) => {
            const options = {
                cardNumber: pickItem([1000, 9999]),
                windowSize: pickItem(['adult', 'youth']),
                codesPerCall: 2,
            } as const;
            dispatch(createWristbandCard({ pitcherId: pickItem(database.pitchers).id, ...options }));
        },
    ],
    deleteWristbandCard: [
        0.5,
        ({ database, dispatch, pickItem }) => dispatch(deleteWristbandCard(pickItem(database.wristbandCards).pitcherId)),
    ],
};
