import { z } from 'zod';

/** Wraps a number schema for a text input. Blank text becomes null, which `schema` accepts only if it is nullable. */
export function createNumberTextSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string> {
    return z
        .string()
        .transform((text): unknown => (text.trim() === '' ? null : Number(text.replace(',', '.'))))
        .pipe(schema);
}
