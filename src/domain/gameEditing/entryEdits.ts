import type { RecordContext } from '../database';
import { createGameEvent, isEventOfKind, listEntries, OPEN_APPEARANCE_FIELDS, type GameDraft } from '../game';
import { getAppearanceSpan, getAppearanceSpans, getStepPosition } from './appearanceSpans';
import { isEntryDeletable } from './entryFilters';
import type { EditOf, LogRevision } from './gameEdit';
import { reviseCount } from './pitchEdits';
import { revertPitcherChange } from './pitcherEdits';

export function insertEvent(draft: GameDraft, { entryIndex, payload }: EditOf<'insertEvent'>, context: RecordContext): LogRevision {
    const entries = listEntries(draft.log);
    entries.splice(entryIndex, 0, createGameEvent(draft.game.id, payload, context));
    return { entries };
}

export function deleteEntry(draft: GameDraft, { entryId }: EditOf<'deleteEntry'>, context: RecordContext): LogRevision {
    const { step, index } = getStepPosition(draft, entryId);
    const { entry, appearance, before } = step;
    if (!isEntryDeletable(step)) throw new RangeError(`Entry "${entryId}" is permanent.`);
    if (isEventOfKind(entry, 'pitcherChange') && before.pitcherId)
        return revertPitcherChange(draft, index, before.pitcherId, context);

    const entries = listEntries(draft.log);
    entries.splice(index, 1);
    if (appearance && isEventOfKind(entry, 'appearanceEnd'))
        return { entries, appearances: [{ ...appearance, ...OPEN_APPEARANCE_FIELDS }] };
    if (appearance) return { entries, ...reviseCount(draft, getAppearanceSpan(draft, appearance.id), step.closesAppearance) };

    const changedCount = isEventOfKind(entry, 'stateCorrection') && ('balls' in entry.correction || 'strikes' in entry.correction);
    const affectedSpan = changedCount && [...getAppearanceSpans(draft.steps).values()].find(({ lastIndex }) => lastIndex > index);
    return { entries, ...(affectedSpan && reviseCount(draft, affectedSpan, false)) };
}
