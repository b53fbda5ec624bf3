import * as fc from 'fast-check';
import { PITCH_TYPES, wristbandCardSchema, ZONES, type PitchType } from '../../../src/domain/model';
import { createSeededRandom } from '../../../src/domain/random';
import {
    CODES_PER_CALL_OPTIONS,
    countCardWindows,
    describeOutdatedCard,
    formatInsertZone,
    generateWristbandCard,
    getDefaultCodesPerCall,
    getWristbandCode,
    INSERT_TYPE_LABELS,
    layoutInsert,
    type CardOptions,
} from '../../../src/domain/wristband';
import { getLiveRecommendations } from '../../../src/engine';
import { buildWristbandPdf } from '../../../src/reports/wristband';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { buildPitcher, createTestContext, TEST_TODAY } from '../../builders/records';

const DEFAULT_OPTIONS: CardOptions = { cardNumber: 4821, windowSize: 'adult', codesPerCall: 3 };
const CALL = { type: 'SL', zone: 9 } as const;

const arsenalArbitrary = fc.subarray<PitchType>([...PITCH_TYPES], { minLength: 1 });
const optionsArbitrary = fc.record<CardOptions>({
    cardNumber: fc.integer({ min: 1000, max: 9999 }),
    windowSize: fc.constantFrom('adult', 'youth'),
    codesPerCall: fc.constantFrom(...CODES_PER_CALL_OPTIONS),
});

function addCard(builder: GameBuilder, options = DEFAULT_OPTIONS) {
    builder.applyChanges(
        generateWristbandCard(builder.database, { pitcherId: builder.pitcher.id, ...options }, createTestContext())
    );
    return builder.database.wristbandCards[0];
}

/** Returns the cell texts of every table in `markup`. */
function readTables(markup: string) {
    const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);
    return listMatches(markup, /<table>(.*?)<\/table>/gs).map((table) =>
        listMatches(table, /<tr>(.*?)<\/tr>/gs).map((row) =>
            listMatches(row, /<t[hd][^>]*>(.*?)<\/t[hd]>/gs).map((cell) => cell.replace(/<[^>]+>/g, '').trim())
        )
    );
}

/** Reads `code` off the printed inserts as a player does: the row, then the column. */
function decodeCode(inserts: string[][][], code: string) {
    const cells = inserts.flatMap(([header, ...rows]) =>
        rows.filter(([label]) => label === code.slice(0, 2)).map((row) => row[header.indexOf(code[2])])
    );
    return [...new Set(cells)];
}

test("every code on a recommendation or on the coach's sheet decodes to its call on the printed insert", async () => {
    const property = fc.property(arsenalArbitrary, optionsArbitrary, (arsenal, options) => {
        const builder = new GameBuilder({ pitcher: buildPitcher({ arsenal }) });
        const card = addCard(builder, options);
        const [callSheet, ...inserts] = readTables(buildWristbandPdf(card, builder.pitcher, TEST_TODAY).html);
        const random = createSeededRandom(options.cardNumber);
        for (let commandIndex = 0; commandIndex < 25; commandIndex += 1) {
            for (const call of getLiveRecommendations(builder.database, builder.game)!.calls) {
                const code = getWristbandCode(builder.database, builder.game, call) ?? '';
                expect(decodeCode(inserts, code)).toEqual([`${INSERT_TYPE_LABELS[call.type]} ${formatInsertZone(call.zone)}`]);
            }
            builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
        }
        for (const [typeIndex, type] of arsenal.filter((item) => item !== 'OTHER' || arsenal.length === 1).entries()) {
            for (const zone of ZONES) {
                const decodedCalls = callSheet[zone][typeIndex + 1].split(' ').flatMap((code) => decodeCode(inserts, code));
                expect(decodedCalls).toEqual(
                    Array(options.codesPerCall).fill(`${INSERT_TYPE_LABELS[type]} ${formatInsertZone(zone)}`)
                );
            }
        }
        expect(layoutInsert(card).panels).toHaveLength(countCardWindows(arsenal, options));
    });
    await fc.assert(property, { seed: 20270107, numRuns: 40, examples: [[['OTHER'], DEFAULT_OPTIONS]] });
});

test('no two calls print alike on the insert', () => {
    expect(ZONES.map(formatInsertZone).join(' ')).toBe('HI H HA I M A LI L LA HI+ HA+ LI+ LA+');
    expect(new Set(Object.values(INSERT_TYPE_LABELS)).size).toBe(PITCH_TYPES.length);
});

test('a card number reproduces its codes, and a new card replaces the old one with other codes', () => {
    const builder = new GameBuilder();
    const { calls } = addCard(builder);
    expect(addCard(new GameBuilder({ pitcher: buildPitcher({ arsenal: ['CH', 'CB', 'SL', 'FB4'] }) })).calls).toEqual(calls);
    expect(addCard(builder, { ...DEFAULT_OPTIONS, cardNumber: 4822 }).calls).not.toEqual(calls);
    expect(builder.database.wristbandCards).toHaveLength(1);
});

test("a code is not repeated in a game until that call's others are used, and undo returns it", () => {
    const builder = new GameBuilder();
    addCard(builder);
    const codes = Array.from({ length: 6 }, () => {
        builder.recordPitch('foul', { type: 'SL', zone: 9 });
        const code = getWristbandCode(builder.database, builder.game, CALL);
        builder.recordPitch('foul', { type: 'SL', zone: 5, intendedZone: 9 });
        return code;
    });
    expect(new Set(codes.slice(0, 3)).size).toBe(3);
    expect(codes.slice(3)).toEqual(codes.slice(0, 3));
    expect(getWristbandCode(builder.undoEntry().database, builder.game, CALL)).toBe(codes[5]);
});

test('codes also change for a user who relays calls without tapping them', () => {
    const builder = new GameBuilder();
    addCard(builder);
    const codes = Array.from({ length: 3 }, () =>
        getWristbandCode(builder.recordPitch('foul', { type: 'SL' }).database, builder.game, CALL)
    );
    expect(new Set(codes).size).toBe(3);
});

test('a reliever without a card gets no code', () => {
    const builder = new GameBuilder();
    addCard(builder);
    expect(getWristbandCode(builder.changePitcher(buildPitcher()).database, builder.game, CALL)).toBeNull();
});

test('changing the arsenal keeps every code and marks the card as out of date', () => {
    const builder = new GameBuilder();
    const card = addCard(builder);
    const code = getWristbandCode(builder.database, builder.game, CALL);
    expect(describeOutdatedCard(card, builder.pitcher.arsenal)).toBeNull();
    const arsenal: PitchType[] = ['FB4', 'CUT', 'SL', 'CH'];
    builder.applyChanges({ upsert: { pitchers: [{ ...builder.pitcher, arsenal }] } });
    expect(getWristbandCode(builder.database, builder.game, CALL)).toBe(code);
    expect(getWristbandCode(builder.database, builder.game, { type: 'CUT', zone: 9 })).toBeNull();
    expect(describeOutdatedCard(card, arsenal)).toBe(
        'This card is out of date: it has no codes for his cutter, and he no longer throws the curveball.'
    );
});

test.each([
    [3, 4],
    [4, 3],
    [6, 2],
])('%i pitch types default to the %i codes per call that fit one adult window', (typeCount, expected) => {
    expect(getDefaultCodesPerCall(PITCH_TYPES.slice(0, typeCount), 'adult')).toBe(expected);
});

test('a card that uses one code for two calls is invalid', () => {
    const card = addCard(new GameBuilder());
    const calls = [card.calls[0], { ...card.calls[1], codes: card.calls[0].codes }];
    expect(wristbandCardSchema.safeParse({ ...card, calls }).success).toBe(false);
});

test("the pitcher's name stays text in the PDF", () => {
    const builder = new GameBuilder({ pitcher: buildPitcher({ name: "<b>O'Neil & Sons" }) });
    const { html } = buildWristbandPdf(addCard(builder), builder.pitcher, TEST_TODAY);
    expect(html).toContain('&lt;b&gt;O&#39;Neil &amp; Sons');
    expect(html).not.toContain("<b>O'Neil");
});
