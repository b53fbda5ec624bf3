import { z } from 'zod';
import { MAX_OUTING_OUT_COUNT } from '../../domain/model';
import { OUTS_PER_INNING } from '../../domain/statistics';

export const INNINGS_MESSAGE = `Enter up to ${MAX_OUTING_OUT_COUNT / OUTS_PER_INNING} innings, such as 3, 3.1 or 3.2`;

/** Parses innings in scorebook notation to outs: "3.1" is 10. Blank text becomes null. */
export const inningsTextSchema = z
    .string()
    .trim()
    .regex(/^\d*([.,][012])?$/, INNINGS_MESSAGE)
    .transform((text) => {
        const [innings = 0, outs = 0] = text.split(/[.,]/).map(Number);
        return text === '' ? null : innings * OUTS_PER_INNING + outs;
    })
    .pipe(z.int(INNINGS_MESSAGE).max(MAX_OUTING_OUT_COUNT, INNINGS_MESSAGE).nullable());
