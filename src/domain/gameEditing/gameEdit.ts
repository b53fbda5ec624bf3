import type { Count } from '../count';
import type { GameEntry, PlayEffect, PlayKind } from '../game';
import type { EntryResult } from '../labels';
import type { Contact, GameEventPayload, Hitter, Pitch, PlateAppearance, Side } from '../model';

export interface PitchDetails extends Pick<Pitch, 'type' | 'zone' | 'intendedZone' | 'velocity'> {
    readonly result: EntryResult;
    /** Ends the appearance at this pitch, as `endAppearanceAt` does. A `hitByPitch` result implies HBP. */
    readonly play?: PlayKind;
    readonly contact?: Contact;
}

/** The defaults of a pitch that was missed: no type or location is assumed. */
export const UNKNOWN_PITCH_DETAILS: PitchDetails = {
    type: 'OTHER',
    zone: null,
    intendedZone: null,
    velocity: null,
    result: 'ball',
};

/** A correction to entries that are already in a game's log. */
export type GameEdit =
    | { readonly kind: 'changePitch'; readonly pitchId: string; readonly details: Partial<PitchDetails> }
    /** `pitchIndex` is the index that the new pitch gets among the pitches of the appearance. */
    | { readonly kind: 'insertPitch'; readonly paId: string; readonly pitchIndex: number; readonly details: PitchDetails }
    /** Inserts an appearance of one pitch before the appearance `paId`. */
    | { readonly kind: 'insertAppearance'; readonly paId: string; readonly hitterId: string; readonly details: PitchDetails }
    | { readonly kind: 'insertEvent'; readonly entryIndex: number; readonly payload: GameEventPayload }
    | { readonly kind: 'deleteEntry'; readonly entryId: string }
    | { readonly kind: 'changeOutcome'; readonly paId: string; readonly play: PlayKind }
    | { readonly kind: 'changePlayDetails'; readonly paId: string; readonly details: Partial<Contact & PlayEffect> }
    /** Without `batterSide`, the side follows from the hitter and the pitcher. */
    | { readonly kind: 'changeBatter'; readonly paId: string; readonly hitterId: string; readonly batterSide?: Side }
    /** Ends an appearance at `entryId`. Its later entries and its old outcome go to the next hitter in the order. */
    | { readonly kind: 'endAppearanceAt'; readonly entryId: string; readonly play: PlayKind; readonly contact?: Contact }
    /** Gives the entries and the outcome of the following appearance to the hitter of `paId`. */
    | { readonly kind: 'joinNextAppearance'; readonly paId: string }
    | { readonly kind: 'movePitches'; readonly firstPitchId: string; readonly lastPitchId: string; readonly pitcherId: string }
    | { readonly kind: 'recountAppearance'; readonly paId: string }
    /** Derives the situations of `paId` and the rest of its inning from the plays before them. */
    | { readonly kind: 'recountInning'; readonly paId: string };

export type EditOf<Kind extends GameEdit['kind']> = Extract<GameEdit, { kind: Kind }>;

/** The direct result of one edit, before counts and charged pitchers are derived again. */
export interface LogRevision {
    /** Every entry of the game; absent when they are unchanged. */
    readonly entries?: readonly GameEntry[];
    /** The appearances to write. Their charged pitcher is derived again. */
    readonly appearances?: readonly PlateAppearance[];
    /** The count at which each appearance to recount starts; null takes the count that the earlier entries fold to. */
    readonly recounts?: Readonly<Record<string, Count | null>>;
    /** Appearances whose stored situation must be replaced by the folded one. */
    readonly realignedPaIds?: readonly string[];
    readonly createdHitter?: Hitter;
    /** Applied to the result of this revision. */
    readonly nextEdit?: GameEdit;
}
