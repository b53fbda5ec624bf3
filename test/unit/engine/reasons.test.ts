import sumBy from 'lodash/sumBy';
import { getCountBucket } from '../../../src/domain/count';
import { PITCH_TYPE_LABELS } from '../../../src/domain/labels';
import { PITCH_TYPES } from '../../../src/domain/model';
import { formatPercent } from '../../../src/domain/rate';
import { mirrorZone } from '../../../src/domain/zones';
import type { Recommendation, RecommendationSet } from '../../../src/engine';
import { createAimValueLookup, getPlatoon } from '../../../src/engine/league';
import { LEAGUE_AVERAGES } from '../../../src/engine/leagueAverages.generated';
import { MatchupBuilder, parseCount } from '../../builders/MatchupBuilder';
import { checkEngineCases, type EngineCase } from './engineCases';

type Batch = EngineCase['hitterBatches'][number];

const isWhiff = ({ result }: Batch) => result === 'swingingStrike';
const isUnmarkedOut = ({ result, contactQuality, outcome }: Batch) =>
    result === 'inPlay' && contactQuality === null && outcome === 'out';
const isWeak = (batch: Batch) => isUnmarkedOut(batch) || (batch.result === 'inPlay' && batch.contactQuality === 'weak');

const HITTER_CLAIMS: Record<string, (batch: Batch) => boolean> = {
    'Hitter missed or mishit': (batch) => isWhiff(batch) || isWeak(batch),
    'Hitter missed or was out on': (batch) => isWhiff(batch) || isUnmarkedOut(batch),
    'Hitter missed': isWhiff,
    'Hitter mishit': isWeak,
    'Hitter was out on': isUnmarkedOut,
};

function recountEvidence(batches: Batch[], isSuccess: (batch: Batch) => boolean) {
    const [count, total] = [sumBy(batches.filter(isSuccess), 'pitchCount'), sumBy(batches, 'pitchCount')];
    return total > 99 ? formatPercent(count / total) : `${count} of ${total}`;
}

/** Identifies the claim of `call.reason`, and derives its figure from the raw pitches or the league table. */
function deriveClaim(call: Recommendation, engineCase: EngineCase): { kind: string; figure?: string } {
    const { type, zone, reason } = call;
    const { pitcherBatches, hitterBatches, batterSide, count } = engineCase;
    const hitterClaim = Object.keys(HITTER_CLAIMS).find((prefix) => reason.startsWith(prefix));
    if (hitterClaim) {
        const batches = hitterBatches.filter(
            (batch) => batch.type === type && batch.zone === zone && batch.batterSide === batterSide
        );
        return { kind: hitterClaim, figure: recountEvidence(batches, HITTER_CLAIMS[hitterClaim]!) };
    }
    if (reason.startsWith('Pitcher can locate')) {
        const batches = pitcherBatches.filter(
            (batch) => batch.zone !== null && batch.intendedZone === (batch.batterSide === batterSide ? zone : mirrorZone(zone))
        );
        return { kind: 'command', figure: recountEvidence(batches, (batch) => batch.zone === batch.intendedZone) };
    }
    if (reason.startsWith(zone >= 10 ? 'Gets strikes on' : 'Pitcher lands')) {
        const isOverall = reason.endsWith('overall');
        const batches = pitcherBatches.filter(
            (batch) => batch.type === type && (isOverall || getCountBucket(batch) === getCountBucket(count))
        );
        return {
            kind: isOverall ? 'overall strikes' : 'bucket strikes',
            figure: recountEvidence(batches, ({ result }) => result !== 'ball'),
        };
    }
    expect([reason, call.shortReason]).toEqual([expect.stringMatching(/league/i), expect.stringMatching(/league/i)]);
    if (reason.includes('lands'))
        return { kind: 'league strikes', figure: formatPercent(LEAGUE_AVERAGES.strikeRates[getCountBucket(count)][type]) };
    if (reason.includes('misses')) return { kind: 'league misses', figure: formatPercent(call.terms.hitter.leagueRate) };
    return { kind: 'league zone' };
}

function extractFigure(text: string) {
    return /\d+ of \d+|[<>]?\d+%/.exec(text.replace('the last', '1 of 1'))?.[0];
}

function countBetterZones(
    { type, zone }: Recommendation,
    { pairs, isGeneric }: RecommendationSet,
    { count, throws, batterSide }: EngineCase
) {
    const getAimValue = createAimValueLookup(LEAGUE_AVERAGES, {
        ...count,
        platoon: isGeneric ? null : getPlatoon(throws, batterSide),
    });
    return pairs.filter((pair) => pair.type === type && !pair.excludedBy && getAimValue(type, pair.zone) > getAimValue(type, zone))
        .length;
}

test('every reason is true, fits its length limits and differs from the others in its set', async () => {
    const claimKinds = new Set<string>();
    await checkEngineCases(2000, (recommendations, engineCase) => {
        expect(new Set(recommendations.calls.map(({ reason }) => reason)).size).toBe(3);
        for (const call of recommendations.calls) {
            const { reason, shortReason } = call;
            const { kind, figure } = deriveClaim(call, engineCase);
            claimKinds.add(kind);
            expect([extractFigure(reason), extractFigure(shortReason)]).toEqual([figure, figure]);
            const maxBetterZoneCount = reason.includes('best') ? 0 : shortReason.includes('top') ? 2 : 12;
            expect(countBetterZones(call, recommendations, engineCase)).toBeLessThanOrEqual(maxBetterZoneCount);
            const otherTypes = PITCH_TYPES.filter((type) => type !== call.type && type !== 'OTHER');
            expect(otherTypes.filter((type) => reason.includes(PITCH_TYPE_LABELS[type].toLowerCase()))).toEqual([]);
            expect(reason).toMatch(/^.{1,50}$/);
            expect(shortReason).toMatch(/^.{1,17}( .{1,17})?$/);
        }
    });
    expect(claimKinds.size).toBe(11);
});

test("a hitter's weakness is quoted with its evidence", () => {
    const builder = new MatchupBuilder()
        .addHitterPitches(4, { type: 'SL', zone: 13, result: 'swingingStrike' })
        .addHitterPitches(2, { type: 'SL', zone: 13, result: 'ball' });
    expect(builder.getRecommendations(parseCount('1-2')).calls[0]).toMatchObject({
        reason: 'Hitter missed 4 of 6 sliders there',
        shortReason: 'Hitter missed 4 of 6 there',
    });
});

test('the reason names the term that lifted the call most', () => {
    const builder = new MatchupBuilder().addPitcherPitches(7).addPitcherPitches(3, { result: 'ball' });
    const [firstCall] = builder.getRecommendations().calls;
    expect(firstCall.reason).toBe('Pitcher lands 7 of 10 fastballs at 0-0');
    expect(builder.addWeakness(firstCall).getRecommendations().calls[0].reason).toBe('Hitter missed 5 of 6 fastballs there');
});
