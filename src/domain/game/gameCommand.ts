import type { Count } from '../count';
import type { EntryResult } from '../labels';
import type { BattingOrder, CalendarDay, Contact, Pitch, RunnerCause, StateCorrection } from '../model';
import type { PlayEffect, PlayKind } from './plays';

export interface PitchCommand extends Pick<Pitch, 'type' | 'zone'>, Partial<Pick<Pitch, 'intendedZone' | 'velocity'>> {
    readonly kind: 'pitch';
    readonly result: EntryResult;
    /** Required when `result` is `inPlay`. */
    readonly play?: PlayKind;
    readonly contact?: Partial<Contact>;
}

/** Something that the user enters during a game. Each command appends exactly one entry, which one undo removes. */
export type GameCommand =
    | PitchCommand
    | { readonly kind: 'automaticCall'; readonly call: 'ball' | 'calledStrike' }
    | { readonly kind: 'endAppearance'; readonly play: PlayKind }
    | { readonly kind: 'correctPlay'; readonly effect: PlayEffect }
    | { readonly kind: 'moveRunners'; readonly cause: RunnerCause; readonly effect: PlayEffect }
    | { readonly kind: 'changePitcher'; readonly pitcherId: string }
    | { readonly kind: 'changeOrder'; readonly order: BattingOrder }
    | { readonly kind: 'toggleBatterSide' }
    | { readonly kind: 'correctState'; readonly correction: StateCorrection }
    | { readonly kind: 'setStartingCount'; readonly count: Count }
    | { readonly kind: 'endInning' }
    | { readonly kind: 'resume'; readonly date: CalendarDay };
