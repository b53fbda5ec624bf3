import { advanceCount, clampCount, FIRST_PITCH_COUNT, getCountOutcome, isSameCount, type Count } from '../../domain/count';
import type { OutingLog, RecordContext } from '../../domain/database';
import {
    buildOutingLog,
    countRunners,
    createGameEvent,
    OPEN_APPEARANCE_FIELDS,
    type GameEntry,
    type Play,
    type PlayEffect,
} from '../../domain/game';
import {
    MAX_INNING,
    type CalendarDay,
    type GameEventPayload,
    type Hitter,
    type Pitcher,
    type PlateAppearance,
    type Side,
} from '../../domain/model';
import { resolveBatterSide } from '../../domain/players';
import type { PitchRow } from '../rows/PitchRow';
import { fitPlay, fitRunnerCount, observeChange, type GameFacts, type ObservedChange } from './baseOutChanges';
import { createPitch } from './createPitch';
import { toPitchResult } from './rowOrder';
import { isInningChanged, type CountedRow, type SourceAppearance } from './splitAppearances';

interface GameLogOptions {
    readonly gameId: string;
    readonly facts: GameFacts;
    readonly getPitcher: (row: PitchRow) => Pitcher;
    readonly context: RecordContext;
}

/** Writes a game's entries, with the events that make `replayGame` arrive at the situation that each row states. */
export class GameLogBuilder {
    private readonly entries: GameEntry[] = [];
    private readonly appearances: PlateAppearance[] = [];
    private situation = { inning: 1, outs: 0, runners: 0 };
    private count: Count = FIRST_PITCH_COUNT;
    private pitchCount = 0;
    private pitcherId: string | null = null;
    private day: CalendarDay | null = null;

    constructor(private readonly options: GameLogOptions) {}

    /** `nextRow` is the first row of the following appearance. */
    addAppearance(source: SourceAppearance, hitter: Hitter, nextRow: PitchRow | undefined): void {
        const { gameId, facts, getPitcher, context } = this.options;
        const { countedRows, lastRow } = source;
        const id = context.createId();
        const pitcher = getPitcher(lastRow);
        const batterSide = resolveBatterSide(lastRow.batterSide ?? countedRows[0].row.batterSide ?? hitter.bats, pitcher.throws);
        this.alignPitcherAndDay(countedRows[0].row);
        this.alignSituation(countedRows[0].row);
        const { inning, outs: outsStart, runners } = this.situation;
        this.count = FIRST_PITCH_COUNT;
        for (const [index, countedRow] of countedRows.entries()) {
            const { row } = countedRow;
            const next = countedRows[index + 1]?.row;
            this.alignPitcherAndDay(row);
            this.addCountedRow(countedRow, id, batterSide);
            if (next) this.addRunnerChange(row, next, observeChange(this.situation.outs, row, next, facts), 0);
        }
        this.appearances.push({
            id,
            gameId,
            hitterId: hitter.id,
            pitcherId: pitcher.id,
            inning,
            outsStart,
            runners,
            batterSide,
            ...OPEN_APPEARANCE_FIELDS,
            ...this.closeAppearance(source, id, nextRow),
            battedBallType: lastRow.battedBallType,
            fieldLocation: lastRow.fieldLocation,
        });
    }

    buildLog(): OutingLog {
        return buildOutingLog(this.entries, this.appearances);
    }

    private addEvent(payload: GameEventPayload): void {
        this.entries.push(createGameEvent(this.options.gameId, payload, this.options.context));
    }

    private alignPitcherAndDay(row: PitchRow): void {
        const pitcherId = this.options.getPitcher(row).id;
        if (this.day !== null && row.day > this.day) this.addEvent({ kind: 'gameResumed', date: row.day });
        if (pitcherId !== this.pitcherId) this.addEvent({ kind: 'pitcherChange', pitcherId });
        this.day = row.day;
        this.pitcherId = pitcherId;
    }

    private alignSituation(row: PitchRow): void {
        const previous = this.situation;
        const inning = Math.min(row.inning ?? previous.inning, MAX_INNING);
        const defaults = inning === previous.inning ? previous : { outs: 0, runners: 0 };
        this.situation = { inning, outs: row.outs ?? defaults.outs, runners: row.runners ?? defaults.runners };
        if (this.appearances.length > 0 && (inning !== previous.inning || this.situation.outs !== previous.outs)) {
            this.addEvent({ kind: 'stateCorrection', correction: this.situation });
        }
    }

    private addCountedRow({ row, result: rowResult, balls, strikes }: CountedRow, paId: string, batterSide: Side): void {
        const { getPitcher, context } = this.options;
        const result = toPitchResult(rowResult);
        if (!isSameCount({ balls, strikes }, clampCount(this.count)) || getCountOutcome(this.count)) {
            this.addEvent({ kind: 'stateCorrection', correction: { balls, strikes } });
        }
        if (rowResult === 'automaticBall' || rowResult === 'automaticStrike') {
            this.addEvent({ kind: 'automaticCall', paId, call: result === 'ball' ? 'ball' : 'calledStrike' });
        } else {
            this.pitchCount += 1;
            const placement = {
                paId,
                bullpenSessionId: null,
                pitcherId: getPitcher(row).id,
                seq: this.pitchCount,
                result,
                balls,
                strikes,
            };
            this.entries.push(createPitch(row, batterSide, placement, context));
        }
        this.count = advanceCount({ balls, strikes }, result);
    }

    /** The outs that can be made on `row` without ending an inning that `next` continues. */
    private countAvailableOuts(row: PitchRow, next: PitchRow | undefined): number {
        const isInningContinued = next !== undefined && next.inning !== null && !isInningChanged(row, next);
        return (isInningContinued ? 2 : 3) - this.situation.outs;
    }

    private applyEffect({ outsOnPlay, runnersAfter }: PlayEffect): void {
        const { inning } = this.situation;
        const outs = this.situation.outs + outsOnPlay;
        this.situation =
            outs < 3 ? { inning, outs, runners: runnersAfter } : { inning: Math.min(inning + 1, MAX_INNING), outs: 0, runners: 0 };
    }

    /** Records what happened on the bases after `row`, beyond the `playOutCount` outs of its play. */
    private addRunnerChange(row: PitchRow, next: PitchRow | undefined, observed: ObservedChange, playOutCount: number): void {
        const { runners } = this.situation;
        const statedOutCount = Math.max((row.outsOnPlay ?? 0) - playOutCount, row.runnerOut ? 1 : 0);
        const outsOnPlay =
            observed.outCount === null
                ? Math.min(statedOutCount, this.countAvailableOuts(row, next))
                : observed.outCount - playOutCount;
        const runsOnPlay = Math.min(observed.runCount ?? 0, 3);
        const runnersAfter = observed.runnersAfter ?? fitRunnerCount(runners, countRunners(runners) - outsOnPlay - runsOnPlay);
        if (outsOnPlay === 0 && runsOnPlay === 0 && runnersAfter === runners) return;
        const effect = { outsOnPlay, runsOnPlay, runnersAfter };
        this.addEvent({ kind: 'runnerChange', cause: outsOnPlay > 0 ? (row.runnerOut ?? 'thrownOut') : 'advance', ...effect });
        this.applyEffect(effect);
    }

    private closeAppearance(source: SourceAppearance, paId: string, next: PitchRow | undefined): Play | null {
        const { lastRow: row } = source;
        const before = this.situation;
        const observed = observeChange(before.outs, row, next, this.options.facts);
        if (source.play === 'incomplete') {
            // Without this event the appearance stays open, and the same hitter leads off after a third out on the bases.
            if (row.result === 'inPlay' || (next && !isInningChanged(row, next))) this.addEvent({ kind: 'appearanceEnd', paId });
            this.addRunnerChange(row, next, observed, 0);
            return null;
        }
        const play = fitPlay(source.play, before, row, observed, observed.outCount ?? this.countAvailableOuts(row, next));
        if (!source.isEndedByPitch) this.addEvent({ kind: 'appearanceEnd', paId });
        this.applyEffect(play);
        if (before.outs + play.outsOnPlay < 3) this.addRunnerChange(row, next, { ...observed, runCount: 0 }, play.outsOnPlay);
        return play;
    }
}
