import { applyChangeSet, EMPTY_DATABASE } from '../../../src/domain/database';
import { formatNoteDate, listHitterNotes, noteFormSchema, upsertNote } from '../../../src/domain/scouting';
import { createDraftFromAppearance, createSequenceDraftSchema, listSequences } from '../../../src/domain/sequences';
import { listHitterAppearances } from '../../../src/domain/statistics';
import { buildHitter, buildPitcher, createTestId } from '../../builders/records';
import { addSequence, startOneHitterGame } from '../../builders/scouting';

describe('notes', () => {
    const createContext = (dayOfMonth: number) => ({
        createId: createTestId,
        timestamp: new Date(2027, 0, dayOfMonth, 23, 30).toISOString(),
    });

    test('an edit keeps the date and the position of a note', () => {
        let database = applyChangeSet(
            EMPTY_DATABASE,
            upsertNote(EMPTY_DATABASE, { hitterId: 'h', text: 'First' }, createContext(2))
        );
        database = applyChangeSet(database, upsertNote(database, { hitterId: 'h', text: 'Second' }, createContext(4)));
        database = applyChangeSet(
            database,
            upsertNote(database, { ...database.scoutingNotes[0]!, text: 'Edited' }, createContext(7))
        );
        expect(listHitterNotes(database, 'h').map((note) => [note.text, formatNoteDate(note)])).toEqual([
            ['Second', 'Jan 4, 2027'],
            ['Edited', 'Jan 2, 2027 · edited Jan 7, 2027'],
        ]);
    });

    test('a note holds 1 to 1,000 characters', () => {
        const texts = [' \n', 'a', 'a'.repeat(1000), 'a'.repeat(1001)];
        expect(texts.map((text) => noteFormSchema.safeParse({ text }).success)).toEqual([false, true, true, false]);
    });
});

describe('sequences', () => {
    const hitter = buildHitter();

    test('are listed for their pitcher, their hitter and every matchup that they fit', () => {
        const builder = startOneHitterGame();
        addSequence(builder, { name: 'both', pitcherId: 'p', hitterId: 'h' });
        addSequence(builder, { name: 'hitter', hitterId: 'h' });
        addSequence(builder, { name: 'pitcher', pitcherId: 'p' });
        addSequence(builder, { name: 'other pitcher', pitcherId: 'q', hitterId: 'h' });
        const listNames = (pitcherId: string | null, hitterId: string | null) =>
            listSequences(builder.database.pitchSequences, { pitcherId, hitterId }).map(({ name }) => name);
        expect(listNames('p', 'h')).toEqual(['both', 'hitter', 'pitcher']);
        expect(listNames('p', null)).toEqual(['pitcher', 'both']);
        expect(listNames(null, 'h')).toEqual(['hitter', 'other pitcher', 'both']);
    });

    test('an edit replaces the stored sequence', () => {
        const builder = addSequence(startOneHitterGame(hitter), { hitterId: hitter.id });
        const [original] = builder.database.pitchSequences;
        expect(addSequence(builder, { ...original, name: 'Renamed' }).database.pitchSequences).toEqual([
            { ...original, name: 'Renamed' },
        ]);
    });

    test('an at-bat keeps its located pitches, with the target standing in for an unseen location', () => {
        const { database, pitcher } = startOneHitterGame(hitter)
            .recordPitch('calledStrike', { zone: 6, intendedZone: 9 })
            .recordPitch('foul', { zone: null })
            .recordPitch('swingingStrike', { type: 'SL', zone: null, intendedZone: 13 });
        expect(listHitterAppearances(database, hitter.id).map(createDraftFromAppearance)).toEqual([
            {
                name: 'Strikeout, Jan 7',
                pitcherId: pitcher.id,
                hitterId: hitter.id,
                calls: [
                    { type: 'FB4', zone: 6 },
                    { type: 'SL', zone: 13 },
                ],
            },
        ]);
    });

    test('an at-bat that two pitchers shared names neither', () => {
        const { database } = startOneHitterGame(hitter).recordPitch('ball').changePitcher(buildPitcher()).recordPlays('out');
        expect(listHitterAppearances(database, hitter.id).map(createDraftFromAppearance)).toMatchObject([{ pitcherId: null }]);
    });

    test("a pitcher's sequence uses his arsenal or OTHER", () => {
        const pitcher = buildPitcher({ arsenal: ['FB4'] });
        const schema = createSequenceDraftSchema([pitcher]);
        const draft = {
            name: 'Mix',
            hitterId: hitter.id,
            calls: [
                { type: 'OTHER', zone: 5 },
                { type: 'KN', zone: 5 },
            ],
        };
        expect(schema.safeParse({ ...draft, pitcherId: null }).success).toBe(true);
        expect(schema.safeParse({ ...draft, pitcherId: pitcher.id }).error?.issues.map(({ message }) => message)).toEqual([
            'Sam Rivera doesn’t throw knuckleballs. Change pitch 2 or the pitcher.',
        ]);
    });
});
