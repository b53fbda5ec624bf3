import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import {
    createIntegerRangeSchema,
    inningLimitsSchema,
    MAX_OUTING_PITCH_COUNT,
    nameSchema,
    pitchLimitSchema,
    restRuleSchema,
    type InningLimits,
    type RestRule,
} from '../../../domain/model';
import { sortRestRules, type RuleSet } from '../../../domain/rest';
import { formatInningsPitched } from '../../../domain/statistics';
import { createNumberTextSchema } from '../../form';
import { INNINGS_MESSAGE, inningsTextSchema } from '../inningsText';

function checkRestRules(rules: readonly RestRule[], context: z.RefinementCtx): void {
    rules.forEach(({ minPitches, restDays }, index) => {
        if (rules.slice(0, index).some((other) => other.minPitches === minPitches)) {
            context.addIssue({ code: 'custom', path: [index, 'minPitches'], message: 'Another rule starts here' });
        } else if (rules.some((other) => other.minPitches < minPitches && other.restDays > restDays)) {
            context.addIssue({ code: 'custom', path: [index, 'restDays'], message: 'More pitches can’t need less rest' });
        }
    });
}

const restRuleTextSchema = z.object({
    minPitches: createNumberTextSchema(createIntegerRangeSchema(0, MAX_OUTING_PITCH_COUNT)),
    restDays: createNumberTextSchema(restRuleSchema.shape.restDays),
});

const outLimitTextSchema = inningsTextSchema.pipe(z.int(INNINGS_MESSAGE).min(1, INNINGS_MESSAGE));

export const ruleSetFormSchema = z
    .object({
        name: nameSchema,
        restRules: z.array(restRuleTextSchema).superRefine(checkRestRules),
        dailyMaxPitches: createNumberTextSchema(pitchLimitSchema.nullable()),
        usesLastHitterCount: z.boolean(),
        warnsOnThirdDay: z.boolean(),
        warnsOnSecondGame: z.boolean(),
        inningLimits: z
            .object({
                maxOutsPerDay: outLimitTextSchema,
                maxOutsWithoutRest: outLimitTextSchema,
                maxOutsInThreeDays: outLimitTextSchema,
                maxConsecutiveDays: createNumberTextSchema(inningLimitsSchema.shape.maxConsecutiveDays),
            })
            .nullable(),
    })
    .refine(({ restRules, inningLimits }) => restRules.length > 0 || inningLimits !== null, {
        path: ['restRules'],
        error: 'Add at least one rule',
    });

export type RuleSetFormValues = z.input<typeof ruleSetFormSchema>;
export type RuleSetFormOutput = z.output<typeof ruleSetFormSchema>;

export function formatRestRules(restRules: readonly RestRule[]): RuleSetFormValues['restRules'] {
    return sortRestRules(restRules).map((rule) => mapValues(rule, String));
}

export function formatInningLimits({ maxConsecutiveDays, ...outLimits }: InningLimits): RuleSetFormValues['inningLimits'] {
    return { ...mapValues(outLimits, formatInningsPitched), maxConsecutiveDays: String(maxConsecutiveDays) };
}

export function createRuleSetFormValues(ruleSet: RuleSet): RuleSetFormValues {
    return {
        ...ruleSet,
        restRules: formatRestRules(ruleSet.restRules),
        dailyMaxPitches: String(ruleSet.dailyMaxPitches ?? ''),
        inningLimits: ruleSet.inningLimits && formatInningLimits(ruleSet.inningLimits),
    };
}
