import { getRecord } from '../../domain/database';
import { createChangeThunk } from '../createChangeThunk';

export const setGameNotes = createChangeThunk(
    'games/notesSet',
    (database, { gameId, notes }: { gameId: string; notes: string }) => ({
        upsert: { games: [{ ...getRecord(database.games, gameId), notes }] },
    })
);
