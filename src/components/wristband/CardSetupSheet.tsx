import { zodResolver } from '@hookform/resolvers/zod';
import random from 'lodash/random';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
    cardNumberSchema,
    MAX_CARD_NUMBER,
    MIN_CARD_NUMBER,
    windowSizeSchema,
    type Pitcher,
    type WindowSize,
    type WristbandCard,
} from '../../domain/model';
import {
    CODES_PER_CALL_OPTIONS,
    countCardWindows,
    formatWindowDimensions,
    getDefaultCodesPerCall,
    WRISTBAND_WINDOWS,
} from '../../domain/wristband';
import { useAppDispatch } from '../../hooks/useStore';
import { createWristbandCard } from '../../state/wristband/wristbandThunks';
import { Notice, SegmentedChoice } from '../common';
import { createNumberTextSchema, FieldFrame, FormSheet, SegmentedField, TextField } from '../form';

interface CardSetupSheetProps {
    pitcher: Pitcher;
    /** The card that the new one replaces. */
    currentCard: WristbandCard | undefined;
    onClose: () => void;
}

const formSchema = z.object({
    windowSize: windowSizeSchema,
    codesPerCall: z.literal(CODES_PER_CALL_OPTIONS),
    cardNumber: createNumberTextSchema(cardNumberSchema),
});

const WINDOW_OPTIONS = windowSizeSchema.options.map((value) => ({ value, label: WRISTBAND_WINDOWS[value].label }));
const CODE_COUNT_OPTIONS = CODES_PER_CALL_OPTIONS.map((value) => ({ value, label: String(value) }));

export function CardSetupSheet({ pitcher, currentCard, onClose }: CardSetupSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const [defaultValues] = useState(() => {
        const windowSize = currentCard?.windowSize ?? 'adult';
        const cardNumber = String(random(MIN_CARD_NUMBER, MAX_CARD_NUMBER));
        return { windowSize, cardNumber, codesPerCall: getDefaultCodesPerCall(pitcher.arsenal, windowSize) };
    });
    const { control, handleSubmit, setValue, formState } = useForm({ resolver: zodResolver(formSchema), defaultValues });
    const [windowSize, codesPerCall] = useWatch({ control, name: ['windowSize', 'codesPerCall'] });
    const windowCount = countCardWindows(pitcher.arsenal, { windowSize, codesPerCall });

    function selectWindowSize(size: WindowSize): void {
        setValue('windowSize', size);
        setValue('codesPerCall', getDefaultCodesPerCall(pitcher.arsenal, size));
    }

    const submitForm = handleSubmit((options) => {
        onClose();
        dispatch(createWristbandCard({ pitcherId: pitcher.id, ...options }));
    });

    return (
        <FormSheet
            title="New wristband card"
            subtitle={pitcher.name}
            isDirty={Boolean(formState.dirtyFields.cardNumber)}
            submitLabel={currentCard ? `Replace card ${currentCard.cardNumber}` : 'Make card'}
            onSubmit={submitForm}
            onClose={onClose}
        >
            {currentCard && (
                <Notice tone="warning" message="Every code changes. Print the new card and swap the inserts before he pitches." />
            )}
            <FieldFrame label="Wristband size" hint={`The insert measures ${formatWindowDimensions(windowSize)}.`}>
                <SegmentedChoice label="Wristband size" options={WINDOW_OPTIONS} value={windowSize} onChange={selectWindowSize} />
            </FieldFrame>
            <SegmentedField
                control={control}
                name="codesPerCall"
                label="Codes for each call"
                options={CODE_COUNT_OPTIONS}
                hint={windowCount === 1 ? 'Fits one window.' : `Needs a wristband with ${windowCount} windows.`}
            />
            <TextField
                control={control}
                name="cardNumber"
                label="Card number"
                hint="The same number, pitches and choices make the same card on another phone."
                inputMode="numeric"
                testID="card-number-input"
            />
        </FormSheet>
    );
}
