import { z } from 'zod';
import { idSchema, pitchCallSchema, timestampSchema } from './primitives';

export const MIN_CARD_NUMBER = 1000;
export const MAX_CARD_NUMBER = 9999;
const CARD_NUMBER_MESSAGE = `Enter a number from ${MIN_CARD_NUMBER} to ${MAX_CARD_NUMBER}`;

/** The seed of a card's shuffle. It is printed on both sheets. */
export const cardNumberSchema = z
    .int(CARD_NUMBER_MESSAGE)
    .min(MIN_CARD_NUMBER, CARD_NUMBER_MESSAGE)
    .max(MAX_CARD_NUMBER, CARD_NUMBER_MESSAGE);

export const windowSizeSchema = z.enum(['adult', 'youth']);
export type WindowSize = z.infer<typeof windowSizeSchema>;

/** The first two digits are the row of the insert, and the last digit is the column. */
const codeSchema = z.string().regex(/^\d{3}$/, 'A wristband code has three digits');

const codedCallsSchema = z
    .array(pitchCallSchema.extend({ codes: z.array(codeSchema).min(1) }))
    .min(1)
    .refine((calls) => {
        const codes = calls.flatMap((call) => call.codes);
        return new Set(codes).size === codes.length;
    }, 'A wristband code is used twice');

/** The codes are stored, so neither an arsenal change nor another version of the generator changes a printed card. */
export const wristbandCardSchema = z.object({
    id: idSchema,
    pitcherId: idSchema,
    cardNumber: cardNumberSchema.default(MIN_CARD_NUMBER),
    windowSize: windowSizeSchema.default('adult'),
    calls: codedCallsSchema,
    createdAt: timestampSchema,
});
export type WristbandCard = z.infer<typeof wristbandCardSchema>;
