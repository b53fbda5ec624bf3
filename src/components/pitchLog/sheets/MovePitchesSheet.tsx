import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../domain/count';
import { countGamePitches } from '../../../domain/game';
import {
    formatSpanSituation,
    getAppearanceSpan,
    getHitterName,
    getPitcherName,
    getStepPosition,
    listStintPitches,
} from '../../../domain/gameEditing';
import { formatPitchQuantity } from '../../../domain/labels';
import type { Pitch } from '../../../domain/model';
import { AppButton, ChoiceChips, Notice, Sheet, Stepper } from '../../common';
import { FieldFrame } from '../../form';
import { PitcherSelectField } from '../../rest/PitcherSelectField';
import type { LogSheetProps } from './logSheet';

interface MovePitchesSheetProps extends LogSheetProps {
    pitch: Pitch;
}

/** Moves a run of one pitcher's pitches. It starts as the rest of his stint, given to the pitcher who followed him. */
export function MovePitchesSheet({ editor, pitch, onSave, onClose }: MovePitchesSheetProps): ReactNode {
    const { database, log, steps } = editor;
    const stint = listStintPitches(editor, pitch);
    const stintStart = stint[0] ?? pitch;
    const stintEnd = stint.at(-1) ?? pitch;
    const [firstPitch, setFirstPitch] = useState(pitch);
    const [lastPitch, setLastPitch] = useState(stintEnd);
    const [error, setError] = useState<string>();
    const [pitcherId, setPitcherId] = useState(() => {
        const laterSteps = steps.slice(getStepPosition(editor, stintEnd.id).index);
        return laterSteps.find(({ after }) => after.pitcherId !== pitch.pitcherId)?.after.pitcherId ?? null;
    });
    const movedCount = lastPitch.seq - firstPitch.seq + 1;
    const isValid = pitcherId !== null && pitcherId !== pitch.pitcherId;
    const getPitch = (seq: number): Pitch => log.pitches.find((item) => item.seq === seq) ?? pitch;

    const getInning = ({ paId }: Pitch): number => getAppearanceSpan(editor, paId).appearance.inning;
    const findEndSeq = (predicate: (item: Pitch) => boolean): number => (stint.findLast(predicate) ?? firstPitch).seq;
    const endOptions = uniqBy(
        [
            { label: 'Rest of outing', value: stintEnd.seq },
            { label: 'Rest of inning', value: findEndSeq((item) => getInning(item) === getInning(firstPitch)) },
            { label: 'Rest of at-bat', value: findEndSeq(({ paId }) => paId === firstPitch.paId) },
        ],
        'value'
    );

    function describePosition(item: Pitch): string {
        const span = getAppearanceSpan(editor, item.paId);
        return `${formatSpanSituation(span)}, ${formatCount(item)} to ${getHitterName(database, span.appearance.hitterId)}`;
    }

    function describeTotal(id: string, change: number): string {
        const pitchCount = countGamePitches(steps, id);
        return `${getPitcherName(database, id)} goes from ${pitchCount} to ${formatPitchQuantity(pitchCount + change)}.`;
    }

    function submitMove(): void {
        if (!isValid) return setError('Choose the pitcher who really threw them');
        onSave(`${formatPitchQuantity(movedCount)} moved to ${getPitcherName(database, pitcherId)}`, [
            { kind: 'movePitches', firstPitchId: firstPitch.id, lastPitchId: lastPitch.id, pitcherId },
        ]);
    }

    return (
        <Sheet
            title="Move pitches"
            subtitle={`Charted to ${getPitcherName(database, pitch.pitcherId)}`}
            footer={<AppButton label={`Move ${formatPitchQuantity(movedCount)}`} onPress={submitMove} testID="save-button" />}
            onClose={onClose}
            testID="move-pitches-sheet"
        >
            <PitcherSelectField
                label="Really thrown by"
                pitcherId={pitcherId}
                day={getStepPosition(editor, pitch.id).step.before.date}
                includesArchived
                error={isValid ? undefined : error}
                onChange={setPitcherId}
            />
            <FieldFrame hint={describePosition(firstPitch)}>
                <Stepper
                    label="From pitch"
                    value={firstPitch.seq}
                    min={stintStart.seq}
                    max={lastPitch.seq}
                    onChange={(seq) => setFirstPitch(getPitch(seq))}
                />
            </FieldFrame>
            <FieldFrame hint={describePosition(lastPitch)}>
                <Stepper
                    label="Through pitch"
                    value={lastPitch.seq}
                    min={firstPitch.seq}
                    max={stintEnd.seq}
                    onChange={(seq) => setLastPitch(getPitch(seq))}
                />
            </FieldFrame>
            <ChoiceChips
                label="Through"
                options={endOptions}
                value={lastPitch.seq}
                onChange={(seq) => setLastPitch(getPitch(seq))}
            />
            {isValid && (
                <Notice message={`${describeTotal(pitch.pitcherId, -movedCount)}\n${describeTotal(pitcherId, movedCount)}`} />
            )}
        </Sheet>
    );
}
