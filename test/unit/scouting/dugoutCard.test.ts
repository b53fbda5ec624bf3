import type { Database } from '../../../src/domain/database';
import { buildDugoutCardPdf, getDugoutLineup, type DugoutCardOptions } from '../../../src/reports/dugout';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildHitter, buildLineup, buildPitcher, TEST_TODAY } from '../../builders/records';
import { addNote, chartSliderHitter, SLIDER_TENDENCY_TEXT } from '../../builders/scouting';

const hitter = buildHitter({ bats: 'S' });
const knuckleballer = buildPitcher({ throws: 'L', arsenal: ['KN'] });
const { database, pitcher } = addNote(chartSliderHitter(hitter), hitter.id, 'Slow hands').changePitcher(knuckleballer);

function renderCardText(source: Database, overrides: Partial<DugoutCardOptions>) {
    const options = { teamName: 'Owls', hitterIds: [hitter.id], pitcherId: null, includesNotes: false, today: TEST_TODAY };
    return buildDugoutCardPdf(source, { ...options, ...overrides })
        .html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
        .replace(/\s+/g, ' ');
}

test('an entry has the side, tendency, note, first pitch and put-away pitch', () => {
    const text = renderCardText(database, { pitcherId: pitcher.id, includesNotes: true });
    expect(text).toContain('1 Alex Stone S (L)');
    expect(text).toContain(`${SLIDER_TENDENCY_TEXT}, 4 of 6 Slow hands First pitch`);
    expect(text).toContain('Put-away Slider low-away off');
});

test("the calls use the chosen pitcher's arsenal and the side that a switch hitter takes against him", () => {
    const text = renderCardText(database, { pitcherId: knuckleballer.id });
    expect(text).toMatch(/S \(R\).*No tendency yet First pitch Knuckleball .* Put-away Knuckleball/);
    expect(text).not.toContain('Slow hands');
});

test('a card holds 1 to 20 hitters', () => {
    expect(() => renderCardText(database, { hitterIds: [] })).toThrow(RangeError);
    expect(() => renderCardText(database, { hitterIds: Array(21).fill(hitter.id) })).toThrow(RangeError);
});

test('the default order is the last lineup, with the bench offered after it', () => {
    const lineup = buildLineup().reverse();
    const benchHitter = buildHitter({ name: 'Abe Bench' });
    const builder = new GameBuilder({ lineup }).applyChanges({ upsert: { hitters: [benchHitter] } });
    expect(getDugoutLineup(builder.database, 'owls')).toEqual({
        candidates: [...lineup, benchHitter],
        defaultHitterIds: lineup.map(({ id }) => id),
    });
});

test('a team that has not been played fills the card from its roster', () => {
    expect(getDugoutLineup(buildDatabase({ hitters: buildLineup(23) }), 'Owls').defaultHitterIds).toHaveLength(20);
});
