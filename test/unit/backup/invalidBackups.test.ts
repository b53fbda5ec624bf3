import set from 'lodash/set';
import { BackupError, parseBackup, TRANSFER_FILE_KIND } from '../../../src/storage/backup';
import { buildMinimalBackup } from './minimalBackup';

const { games, hitters } = buildMinimalBackup();
const GAME = 'vs “Owls”, Jan 5, 2027';

test.each<[path: string, value: unknown, message: string]>([
    ['schemaVersion', 2, 'This file was made by a newer version of Moundside. Update the app, then try again.'],
    ['schemaVersion', '1', 'This file’s version number isn’t valid.'],
    ['pitches', undefined, 'The file’s pitch list is missing.'],
    ['gameEvents', {}, 'The file’s game event list can’t be read.'],
    ['settings.defaultPitchLimit', 5, 'The file’s date and settings: the default pitch limit is 5, but must be at least 20.'],
    ['pitchers.0', null, 'Pitcher 1: it can’t be read.'],
    ['pitchers.1.name', undefined, 'Pitcher 2: the name is missing.'],
    ['pitchers.1.name', ' ', 'Pitcher 2: the name is empty.'],
    ['pitchers.0.throws', 'X', 'Pitcher 1 (“Sam Lee”): the throwing arm is “X”, but must be one of L, R.'],
    ['pitchers.0.id', '__proto__', 'Pitcher 1 (“Sam Lee”): the id is “__proto__”, which isn’t valid.'],
    ['pitchers.0.restRuleSetId', 'x', 'Pitcher 1 (“Sam Lee”): its rule set isn’t in the file.'],
    ['hitters.4', hitters[0], 'Hitter 5 (“Hitter h1”): it is a duplicate, with the same id as an earlier hitter.'],
    [
        'games.0.date',
        '2027-02-30',
        'Game 1 (vs “Owls”): the date is “2027-02-30”, but must be a real day, written like 2027-04-30.',
    ],
    ['games.0.lineupHitterIds.1', 'x', `Game 1 (${GAME}): a hitter in its lineup isn’t in the file.`],
    ['games.1', { ...games[0], id: 'g2' }, `Game 2 (${GAME}): it is a second active game, and only one game can be in progress.`],
    ['plateAppearances.1.hitterId', 'x', `Plate appearance 2 (${GAME}): its hitter isn’t in the file.`],
    ['pitches.2.velocity', 300, `Pitch 3 (${GAME}): the velocity is 300, but must be at most 110.`],
    ['pitches.2.zone', 14, `Pitch 3 (${GAME}): the zone is 14, but must be a number from 1 to 13.`],
    ['pitches.2.zone', undefined, `Pitch 3 (${GAME}): the zone is missing.`],
    ['pitches.2.paId', 'x', 'Pitch 3 (“Sam Lee”): its plate appearance isn’t in the file.'],
    ['pitches.2.bullpenSessionId', 'b1', `Pitch 3 (${GAME}): it must belong to either a plate appearance or a bullpen.`],
    ['pitches.5.pitcherId', 'p2', 'Pitch 6 (“José Peña”, Jan 2, 2027): it is in another pitcher’s bullpen.'],
    ['bullpenSessions.0.id', 'g1', 'Bullpen 1 (“Sam Lee”, Jan 2, 2027): it has the same id as a game.'],
    ['scoutingNotes.0.hitterId', 'x', 'Scouting note 1: its hitter isn’t in the file.'],
    ['practiceAttempts.0.scenarioId', 'x', 'Practice attempt 1: its practice situation isn’t in the file.'],
])('a fault in %s (%#) is named', async (path, value, message) => {
    await expect(parseBackup(JSON.stringify(set(buildMinimalBackup(), path, value)))).rejects.toEqual(new BackupError(message));
});

test.each(['', 'id,type\n1,FB4', '[]', 'null', '{}'])('%j is not a backup', async (text) => {
    await expect(parseBackup(text)).rejects.toThrow('isn’t a Moundside backup');
});

test('a backup that is not valid JSON is called damaged', async () => {
    await expect(parseBackup('{"schemaVersion":1,"pitchers":[')).rejects.toThrow('cut short');
});

test('a file from another phone is referred to Import', async () => {
    await expect(parseBackup(JSON.stringify({ kind: TRANSFER_FILE_KIND }))).rejects.toThrow('Add it with Import');
});
