import { countGamePitches, retireRunner } from '../../../src/domain/game';
import { assignPitchVelocities, type PitchDetails } from '../../../src/domain/gameEditing';
import { computePitcherLine } from '../../../src/domain/statistics';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildLineup, buildPitcher } from '../../builders/records';
import { applyEdits, listCounts, listProblemMessages } from './editHelpers';

const BALL: PitchDetails = { type: 'SL', zone: 13, intendedZone: null, velocity: null, result: 'ball' };

function addReliever(builder: GameBuilder) {
    const reliever = buildPitcher({ name: 'Lee Novak', throws: 'L' });
    builder.applyChanges({ upsert: { pitchers: [reliever] } });
    return reliever;
}

describe('editing a pitch', () => {
    test('type, zone, target and velocity change that pitch alone', () => {
        const builder = new GameBuilder().recordPitches('ball', 'foul').recordPlays('1B').recordPitch('ball');
        const previousLog = builder.log;
        const details = { type: 'CB', zone: 7, intendedZone: 9, velocity: 66 } as const;
        applyEdits(builder, { kind: 'changePitch', pitchId: previousLog.pitches[1].id, details });
        expect(builder.log).toEqual({
            ...previousLog,
            pitches: previousLog.pitches.with(1, { ...previousLog.pitches[1], ...details }),
        });
    });

    test('a new result recounts its own appearance only', () => {
        const builder = new GameBuilder().recordPitches('ball', 'foul').recordPlays('1B').recordPitches('ball', 'ball');
        applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[0].id, details: { result: 'calledStrike' } });
        expect(listCounts(builder)).toEqual(['0-0', '0-1', '0-2', '0-0', '1-0']);
        expect(listProblemMessages(builder)).toEqual([]);
    });

    test('a recount starts from a 1-1 starting count and includes automatic calls', () => {
        const builder = new GameBuilder().runCommand({ kind: 'setStartingCount', count: { balls: 1, strikes: 1 } });
        builder.recordPitch('foul').runCommand({ kind: 'automaticCall', call: 'ball' }).recordPitch('foul');
        applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[0].id, details: { result: 'ball' } });
        expect(listCounts(builder)).toEqual(['1-1', '3-1']);
        expect(builder.state).toMatchObject({ balls: 3, strikes: 2 });
    });

    test('ball four changed to strike three turns the walk into a strikeout', () => {
        const builder = new GameBuilder().recordPitches('ball', 'ball', 'ball', 'foul', 'foul', 'ball', 'foul');
        applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[5].id, details: { result: 'calledStrike' } });
        expect(builder.log.plateAppearances[0].outcome).toBe('K');
        expect(builder.state).toMatchObject({ outs: 1, runners: 0, strikes: 1 });
    });

    test('the latest strike three changed to a foul puts the hitter back at bat', () => {
        const builder = new GameBuilder().recordPitches('foul', 'foul', 'swingingStrike');
        applyEdits(builder, { kind: 'changePitch', pitchId: builder.log.pitches[2].id, details: { result: 'foul' } });
        expect(builder.state).toMatchObject({ outs: 0, strikes: 2, openAppearance: { hitterId: builder.lineup[0].id } });
    });

    test('a velocity outside 30 to 110 or a type outside the arsenal is rejected', () => {
        const builder = new GameBuilder().recordPitch('ball');
        const pitchId = builder.log.pitches[0].id;
        expect(() => applyEdits(builder, { kind: 'changePitch', pitchId, details: { velocity: 111 } })).toThrow('30 to 110');
        expect(() => applyEdits(builder, { kind: 'changePitch', pitchId, details: { type: 'KN' } })).toThrow('not in arsenal');
        expect(() => assignPitchVelocities(builder.database, { outingId: builder.gameId, velocities: { [pitchId]: 29 } })).toThrow(
            '30 to 110'
        );
    });
});

describe('inserting and deleting', () => {
    test('an inserted pitch is numbered and counted in position, and deleting it restores the log', () => {
        const builder = new GameBuilder().recordPitch('foul').recordPlays('out').recordPitch('foul');
        const previousLog = builder.log;
        applyEdits(builder, { kind: 'insertPitch', paId: previousLog.plateAppearances[0].id, pitchIndex: 1, details: BALL });
        expect(listCounts(builder)).toEqual(['0-0', '0-1', '1-1', '0-0']);
        expect(builder.log.pitches.map(({ seq }) => seq)).toEqual([1, 2, 3, 4]);
        applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.pitches[1].id });
        expect(builder.log).toEqual(previousLog);
    });

    test('deleting the pitch that hit a batter does not turn the ball before it into a hit batter', () => {
        const builder = new GameBuilder().recordPitches('ball', 'hitByPitch', 'foul');
        applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.pitches[1].id });
        expect(builder.log.plateAppearances[0].outcome).toBe('incomplete');
        expect(listProblemMessages(builder)).toEqual(['This at-bat has no ending.']);
    });

    test('a missed appearance is inserted with its out', () => {
        const builder = new GameBuilder().recordPlays('1B').recordPitch('ball');
        const details: PitchDetails = { ...BALL, result: 'inPlay', play: 'out' };
        applyEdits(builder, {
            kind: 'insertAppearance',
            paId: builder.log.plateAppearances[1].id,
            hitterId: builder.lineup[8].id,
            details,
        });
        expect(builder.log.plateAppearances.map(({ outcome }) => outcome)).toEqual(['1B', 'out', 'incomplete']);
        expect(builder.state).toMatchObject({ outs: 1, runners: 1, balls: 1 });
    });

    test('deleting a wrong pickoff returns the runner and the out to the later plays', () => {
        const builder = new GameBuilder().recordPlays('1B').recordPitch('ball');
        builder.runCommand({ kind: 'moveRunners', cause: 'pickoff', effect: retireRunner(1, 1) }).recordPlays('HR', 'out');
        applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.events[1].id });
        expect(builder.state).toMatchObject({ outs: 1, theirRuns: 2 });
    });

    test("the starter's entry cannot be deleted", () => {
        const builder = new GameBuilder();
        expect(() => applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.events[0].id })).toThrow('permanent');
    });
});

describe('editing an appearance', () => {
    test('an out changed to a single corrects the live scoreboard', () => {
        const builder = new GameBuilder().recordPlays('out', '3B').recordPitch('ball');
        applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[0].id, play: '1B' });
        expect(builder.state).toMatchObject({ outs: 0, runners: 4, theirRuns: 1, balls: 1 });
        expect(listProblemMessages(builder)).toEqual([]);
    });

    test('contact stays with a ball in play and is cleared by any other outcome', () => {
        const builder = new GameBuilder().recordPitch('inPlay', { play: '1B', contact: { contactQuality: 'weak' } });
        const paId = builder.log.plateAppearances[0].id;
        applyEdits(
            builder,
            { kind: 'changeOutcome', paId, play: 'ROE' },
            { kind: 'changePlayDetails', paId, details: { battedBallType: 'bunt' } }
        );
        expect(builder.log.plateAppearances[0]).toMatchObject({ outcome: 'ROE', contactQuality: 'weak', battedBallType: 'bunt' });
        applyEdits(builder, { kind: 'changeOutcome', paId, play: 'K' });
        expect(builder.log.plateAppearances[0]).toMatchObject({ contactQuality: null, battedBallType: null });
    });

    test('moving it to a left-hander keeps the physical locations, the later appearances and who is up', () => {
        const lefty = buildHitter({ bats: 'L' });
        const builder = new GameBuilder({ lineup: [...buildLineup(8), lefty] });
        builder.recordPitch('inPlay', { play: 'out', zone: 9 }).recordPlays('out');
        const [first, second] = builder.log.plateAppearances;
        const { order } = builder.state;
        applyEdits(builder, { kind: 'changeBatter', paId: first.id, hitterId: lefty.id });
        expect(builder.log.plateAppearances).toEqual([{ ...first, hitterId: lefty.id, batterSide: 'L' }, second]);
        expect(builder.log.pitches[0].zone).toBe(7);
        expect(builder.state.order).toEqual(order);
    });

    test('live undo after a changed outcome does not restore the effect of the old play', () => {
        const builder = new GameBuilder().recordPlays('1B');
        builder.runCommand({ kind: 'correctPlay', effect: { outsOnPlay: 0, runsOnPlay: 0, runnersAfter: 2 } });
        applyEdits(builder, { kind: 'changeOutcome', paId: builder.log.plateAppearances[0].id, play: 'out' });
        expect(builder.undoEntry().state).toMatchObject({ outs: 0, runners: 0 });
        expect(builder.log.pitches).toEqual([]);
    });
});

describe('moving pitches to another pitcher', () => {
    test('a missed pitching change moves the pitches, the outs and the mound', () => {
        const builder = new GameBuilder().recordPlays('out', '1B', 'out').recordPitch('ball');
        const reliever = addReliever(builder);
        const { pitches } = builder.log;
        applyEdits(builder, {
            kind: 'movePitches',
            firstPitchId: pitches[1].id,
            lastPitchId: pitches[3].id,
            pitcherId: reliever.id,
        });
        expect(computePitcherLine(builder.replay.steps, builder.pitcher.id)).toMatchObject({ pitchCount: 1, outCount: 1 });
        expect(computePitcherLine(builder.replay.steps, reliever.id)).toMatchObject({ pitchCount: 3, outCount: 1 });
        expect(builder.log.plateAppearances[1].pitcherId).toBe(reliever.id);
        expect(builder.state.pitcherId).toBe(reliever.id);
    });

    test('a late pitching change moves back, and a walk from 2-0 stays with the starter', () => {
        const builder = new GameBuilder().recordPitches('ball', 'ball', 'ball', 'ball');
        const reliever = addReliever(builder);
        const { pitches } = builder.changePitcher(reliever).recordPitch('foul').log;
        applyEdits(builder, {
            kind: 'movePitches',
            firstPitchId: pitches[2].id,
            lastPitchId: pitches[3].id,
            pitcherId: reliever.id,
        });
        expect(builder.log.events).toMatchObject([{ afterPitchSeq: 0 }, { afterPitchSeq: 2, pitcherId: reliever.id }]);
        expect(builder.log.plateAppearances[0]).toMatchObject({ outcome: 'BB', pitcherId: builder.pitcher.id });
    });

    test('a run in the middle of a stint leaves the later pitches with their pitcher', () => {
        const builder = new GameBuilder().recordPlays('out', 'out', 'out');
        const reliever = addReliever(builder);
        const { id } = builder.log.pitches[1];
        applyEdits(builder, { kind: 'movePitches', firstPitchId: id, lastPitchId: id, pitcherId: reliever.id });
        expect(builder.log.pitches.map(({ pitcherId }) => pitcherId)).toEqual([
            builder.pitcher.id,
            reliever.id,
            builder.pitcher.id,
        ]);
        expect(builder.state.pitcherId).toBe(builder.pitcher.id);
    });

    test('the wrong starter is replaced, and a switch hitter takes the other side', () => {
        const builder = new GameBuilder({ lineup: [buildHitter({ bats: 'S' })] }).recordPitch('ball');
        const starter = addReliever(builder);
        const { id } = builder.log.pitches[0];
        applyEdits(builder, { kind: 'movePitches', firstPitchId: id, lastPitchId: id, pitcherId: starter.id });
        expect(builder.log.events).toMatchObject([{ kind: 'pitcherChange', pitcherId: starter.id }]);
        expect(builder.log).toMatchObject({ pitches: [{ zone: 12 }], plateAppearances: [{ batterSide: 'R' }] });
    });

    test('deleting a pitching change returns its pitches to the pitcher before', () => {
        const builder = new GameBuilder().recordPlays('out').changePitcher(buildPitcher()).recordPlays('out');
        applyEdits(builder, { kind: 'deleteEntry', entryId: builder.log.events[1].id });
        expect(countGamePitches(builder.replay.steps, builder.pitcher.id)).toBe(2);
        expect(builder.log.events).toHaveLength(1);
    });
});
