import { pickItem } from '../../dev/demo/sampling';
import { addCalendarDays } from '../../src/domain/calendar';
import { findRecord, type Database } from '../../src/domain/database';
import {
    advanceAllRunners,
    advanceOrder,
    advanceRunner,
    balancePlayEffect,
    countRunners,
    fillCurrentSlot,
    findCorrectablePlay,
    isPlayPossible,
    listOccupiedBases,
    markTopOfOrder,
    retireRunner,
    selectHitter,
    type GameCommand,
    type GameReplay,
    type PlayKind,
} from '../../src/domain/game';
import { ENTRY_RESULTS } from '../../src/domain/labels';
import { ZONES } from '../../src/domain/model';
import { listAllowedPitchTypes } from '../../src/domain/pitches';
import type { RandomSource } from '../../src/domain/random';

const IN_PLAY_KINDS: PlayKind[] = [
    '1B',
    '2B',
    '3B',
    'HR',
    'ROE',
    'out',
    'out',
    'out',
    'fieldersChoice',
    'doublePlay',
    'triplePlay',
    'sacrificeBunt',
    'sacrificeFly',
    'sacrificeFlyDoublePlay',
];

/** Returns one of the commands that Live Tracking offers in the state of `replay`; about half are pitches. */
export function createRandomCommand(database: Database, { state, steps }: GameReplay, random: RandomSource): GameCommand {
    const pick = <Item>(items: readonly Item[]) => pickItem(items, random);
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    const pitcherChange: GameCommand = { kind: 'changePitcher', pitcherId: pick(database.pitchers).id };
    if (!pitcher) return pitcherChange;
    if (random() < 0.55) {
        return {
            kind: 'pitch',
            type: pick(listAllowedPitchTypes(pitcher.arsenal)),
            zone: pick([...ZONES, null]),
            intendedZone: pick([...ZONES, null]),
            velocity: pick([null, 72]),
            result: pick([...ENTRY_RESULTS, 'ball', 'ball', 'ball', 'calledStrike']),
            play: pick(IN_PLAY_KINDS.filter((kind) => isPlayPossible(kind, state))),
            contact: { contactQuality: pick([null, 'weak', 'hard']) },
        };
    }
    const commands: GameCommand[] = [
        pitcherChange,
        { kind: 'automaticCall', call: pick(['ball', 'calledStrike']) },
        { kind: 'endAppearance', play: pick(['BB', 'interference', 'incomplete', 'K', 'out', '1B']) },
        { kind: 'changeOrder', order: pick([advanceOrder, markTopOfOrder])(state.order) },
        { kind: 'changeOrder', order: fillCurrentSlot(state.order, null) },
        { kind: 'toggleBatterSide' },
        {
            kind: 'correctState',
            correction: pick([{ balls: 3, strikes: 1 }, { outs: 2 }, { runners: 2, inning: 8 }, { ourRuns: 4, theirRuns: 1 }]),
        },
        {
            kind: 'setStartingCount',
            count: pick([
                { balls: 1, strikes: 1 },
                { balls: 0, strikes: 0 },
            ]),
        },
        { kind: 'endInning' },
        { kind: 'resume', date: addCalendarDays(state.date, 1) },
    ];
    if (database.hitters.length > 0)
        commands.push({ kind: 'changeOrder', order: selectHitter(state.order, pick(database.hitters).id) });
    for (const base of listOccupiedBases(state.runners)) {
        commands.push(
            { kind: 'moveRunners', cause: 'steal', effect: advanceRunner(state.runners, base) },
            { kind: 'moveRunners', cause: 'pickoff', effect: retireRunner(state.runners, base) },
            { kind: 'moveRunners', cause: 'balk', effect: advanceAllRunners(state.runners) }
        );
    }
    const lastPlay = findCorrectablePlay(steps);
    if (lastPlay) {
        const effect = balancePlayEffect(countRunners(lastPlay.before.runners) + 1, {
            outsOnPlay: pick([0, 1]),
            runnersAfter: lastPlay.before.runners,
        });
        commands.push({ kind: 'correctPlay', effect }, { kind: 'correctPlay', effect });
    }
    return pick(commands);
}
