import { advanceCount, getCountOutcome } from '../count';
import type { ChangeSet, Database, RecordContext } from '../database';
import { advanceAppearance, createPitchRecords } from './appearanceCommands';
import { changeOrder, toggleBatterSide, type EventRecords } from './batterCommands';
import type { GameCommand, PitchCommand } from './gameCommand';
import { buildGameChanges, createGameDraft, createGameEvent, type GameDraft } from './gameDraft';
import { findCorrectablePlay } from './gameQueries';
import type { PlayEffect } from './plays';

function correctLastPlay({ steps }: GameDraft, { outsOnPlay, runsOnPlay, runnersAfter }: PlayEffect): EventRecords {
    const step = findCorrectablePlay(steps);
    if (!step) throw new Error('correctPlay requires that the last entry closed a plate appearance.');
    const { appearance } = step;
    const previousEffect = {
        outsOnPlay: appearance.outsOnPlay,
        runsOnPlay: appearance.runsOnPlay,
        runnersAfter: appearance.runnersAfter,
    };
    return {
        payload: { kind: 'playCorrection', correctedPaId: appearance.id, previousEffect },
        appearance: { ...appearance, outsOnPlay, runsOnPlay, runnersAfter },
    };
}

function createEventRecords(draft: GameDraft, command: Exclude<GameCommand, PitchCommand>, context: RecordContext): EventRecords {
    switch (command.kind) {
        case 'automaticCall': {
            const records = advanceAppearance(draft, getCountOutcome(advanceCount(draft.state, command.call)), context);
            return { ...records, payload: { kind: 'automaticCall', paId: records.appearance.id, call: command.call } };
        }
        case 'endAppearance': {
            const records = advanceAppearance(draft, command.play, context);
            return { ...records, payload: { kind: 'appearanceEnd', paId: records.appearance.id } };
        }
        case 'correctPlay':
            return correctLastPlay(draft, command.effect);
        case 'moveRunners': {
            const { outsOnPlay, runsOnPlay, runnersAfter } = command.effect;
            return { payload: { kind: 'runnerChange', cause: command.cause, outsOnPlay, runsOnPlay, runnersAfter } };
        }
        case 'changePitcher':
            return { payload: { kind: 'pitcherChange', pitcherId: command.pitcherId } };
        case 'changeOrder':
            return changeOrder(draft, command.order, context);
        case 'toggleBatterSide':
            return toggleBatterSide(draft);
        case 'correctState':
            return { payload: { kind: 'stateCorrection', correction: command.correction } };
        case 'setStartingCount':
            return { payload: { kind: 'startingCountChange', balls: command.count.balls, strikes: command.count.strikes } };
        case 'endInning':
            return { payload: { kind: 'inningEnd' } };
        case 'resume':
            return { payload: { kind: 'gameResumed', date: command.date } };
    }
}

export interface GameCommandInput {
    readonly gameId: string;
    readonly command: GameCommand;
}

/** Returns the changes that append `command` to the game's log as one entry. */
export function applyGameCommand(database: Database, { gameId, command }: GameCommandInput, context: RecordContext): ChangeSet {
    const draft = createGameDraft(database, gameId);
    const entries = draft.steps.map(({ entry }) => entry);
    if (command.kind === 'pitch') {
        const records = createPitchRecords(draft, command, context);
        return buildGameChanges(draft, [...entries, records.pitch], records);
    }
    const records = createEventRecords(draft, command, context);
    return buildGameChanges(draft, [...entries, createGameEvent(gameId, records.payload, context)], records);
}
