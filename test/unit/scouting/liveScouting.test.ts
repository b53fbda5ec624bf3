import { getHitterBrief, getLiveScouting } from '../../../src/domain/scouting';
import type { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildPitcher } from '../../builders/records';
import { addNote, chartSliderHitter, chartSliderRound, SLIDER_TENDENCY_TEXT, startOneHitterGame } from '../../builders/scouting';

const SLIDER_BRIEF = `${SLIDER_TENDENCY_TEXT}, 4 of 6`;
const hitter = buildHitter({ bats: 'S' });
const readBrief = ({ database, gameId }: GameBuilder) => getHitterBrief(database, hitter.id, gameId);
const readScouting = ({ database, gameId }: GameBuilder) => getLiveScouting(database, hitter.id, gameId);

test('an unknown hitter has an empty brief', () => {
    expect(readBrief(startOneHitterGame(hitter))).toEqual({ tendencyText: null, noteText: null });
});

test('the brief gives the top tendency and the latest note on one line', () => {
    const builder = startOneHitterGame(hitter, { database: chartSliderHitter(hitter).endGame().database });
    addNote(addNote(builder, hitter.id, 'Old note'), hitter.id, 'Crowds the plate.\nWill bunt.');
    expect(readBrief(builder)).toEqual({ tendencyText: SLIDER_BRIEF, noteText: 'Crowds the plate. Will bunt.' });
});

test('earlier games and this game add up, and undo takes the evidence back', () => {
    const { database } = chartSliderRound(startOneHitterGame(hitter)).endGame();
    const builder = startOneHitterGame(hitter, { database });
    expect(readBrief(builder).tendencyText).toBeNull();
    expect(readBrief(chartSliderRound(builder)).tendencyText).toBe(SLIDER_BRIEF);
    while (builder.log.pitches.length > 5) builder.undoEntry();
    expect(readBrief(builder).tendencyText).toBeNull();
});

test('nothing is recomputed between the pitches of an appearance', () => {
    const builder = chartSliderHitter(hitter);
    const scouting = readScouting(builder);
    expect(readScouting(builder.recordPitches('ball', 'foul'))).toBe(scouting);
    expect(readScouting(builder.recordPlays('out')).gameAppearances).toHaveLength(scouting.gameAppearances.length + 1);
});

test('a switch hitter shows only what he did from the side on which he stands', () => {
    const builder = chartSliderHitter(hitter);
    expect(readBrief(builder).tendencyText).toBe(SLIDER_BRIEF);
    builder.changePitcher(buildPitcher({ throws: 'L' }));
    expect(readScouting(builder)).toMatchObject({ batterSide: 'R', tallies: [], tendencies: [] });
});
