import { pickItem } from '../../dev/demo/sampling';
import { getRecord, type Database } from '../../src/domain/database';
import { isGameEvent, isPlayPossible, PLAY_LABELS, type GameReplay, type PlayKind } from '../../src/domain/game';
import {
    getAppearanceSpans,
    isEntryDeletable,
    listLogProblems,
    type GameEdit,
    type PitchDetails,
} from '../../src/domain/gameEditing';
import { ENTRY_RESULTS } from '../../src/domain/labels';
import { ZONES } from '../../src/domain/model';
import { listAllowedPitchTypes } from '../../src/domain/pitches';
import type { RandomSource } from '../../src/domain/random';
import { GameBuilder } from './GameBuilder';
import { createRandomCommand } from './randomCommands';
import { buildDatabase, buildHitter, buildLineup, buildPitcher } from './records';

/** Charts `commandCount` random commands with three pitchers, a bench and a lineup of 0 to 12 hitters. */
export function chartRandomGame(random: RandomSource, commandCount: number) {
    const builder = createGameWithSubstitutes(pickItem([0, 3, 9, 12], random));
    for (let commandIndex = 0; commandIndex < commandCount; commandIndex += 1) {
        builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
    }
    return builder;
}

/** Returns the edits of one action that the pitch log offers for `replay`. */
export function createRandomEdits(database: Database, replay: GameReplay, random: RandomSource): readonly GameEdit[] {
    const pick = <Item>(items: readonly Item[]) => pickItem(items, random);
    const problems = listLogProblems(replay);
    if (problems.length > 0 && random() < 0.3) return pick(pick(problems).fixes).edits;
    const spans = [...getAppearanceSpans(replay.steps).values()].filter(({ pitches }) => pitches.length > 0);
    if (spans.length === 0) return [];

    const span = pick(spans);
    const paId = span.appearance.id;
    const pitch = pick(span.pitches);
    const result = pick(ENTRY_RESULTS);
    const details: PitchDetails = {
        type: pick(listAllowedPitchTypes(getRecord(database.pitchers, pitch.pitcherId).arsenal)),
        zone: pick([...ZONES, null]),
        intendedZone: pick([...ZONES, null]),
        velocity: pick([null, 68, 81.5]),
        result,
        play: result === 'inPlay' ? pick(['out', '1B', 'HR']) : undefined,
    };
    const laterPitches = replay.steps.flatMap(({ entry }) => (!isGameEvent(entry) && entry.seq >= pitch.seq ? [entry] : []));
    const plays = (Object.keys(PLAY_LABELS) as PlayKind[]).filter((kind) => isPlayPossible(kind, span.lastStep.before));
    const hitterId = pick(database.hitters).id;
    const edits: GameEdit[] = [
        { kind: 'changePitch', pitchId: pitch.id, details },
        { kind: 'insertPitch', paId, pitchIndex: span.pitches.indexOf(pitch), details },
        { kind: 'insertPitch', paId, pitchIndex: span.pitches.length, details: { ...details, type: 'OTHER' } },
        { kind: 'insertAppearance', paId, hitterId, details: { ...details, type: 'OTHER' } },
        { kind: 'deleteEntry', entryId: pitch.id },
        { kind: 'deleteEntry', entryId: pick(replay.steps.filter(isEntryDeletable)).entry.id },
        { kind: 'changeOutcome', paId, play: pick(plays) },
        { kind: 'changeBatter', paId, hitterId },
        { kind: 'movePitches', firstPitchId: pitch.id, lastPitchId: pick(laterPitches).id, pitcherId: pick(database.pitchers).id },
    ];
    return [pick(edits)];
}

/** Starts a game in a database that also holds two relievers and two pinch hitters. */
export function createGameWithSubstitutes(lineupSize: number) {
    const database = buildDatabase({
        pitchers: [buildPitcher({ throws: 'L' }), buildPitcher({ arsenal: ['FB2', 'SPL'] })],
        hitters: [buildHitter({ bats: 'S' }), buildHitter({ bats: 'L' })],
    });
    return new GameBuilder({ database, lineup: buildLineup(lineupSize) });
}
