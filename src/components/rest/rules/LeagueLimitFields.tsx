import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { USSSA_INNING_LIMITS } from '../../../domain/rest';
import { Chip } from '../../common';
import { FieldFrame, TextField } from '../../form';
import { formatInningLimits, type RuleSetFormOutput, type RuleSetFormValues } from './ruleSetForm';

type LeagueLimitFieldsProps = Pick<UseFormReturn<RuleSetFormValues, unknown, RuleSetFormOutput>, 'control' | 'setValue'>;

const OPTIONS = [
    { name: 'usesLastHitterCount', label: 'Count to the first pitch to his last hitter' },
    { name: 'warnsOnThirdDay', label: 'Warn on a third day in a row' },
    { name: 'warnsOnSecondGame', label: 'Warn on a second game in one day' },
] as const;

const INNING_FIELDS = [
    { name: 'maxOutsPerDay', label: 'Most innings in a day' },
    { name: 'maxOutsWithoutRest', label: 'Most innings without a day off' },
    { name: 'maxOutsInThreeDays', label: 'Most innings in three days' },
    { name: 'maxConsecutiveDays', label: 'Most days in a row' },
] as const;

/** The fields of a rule set besides its pitch tiers. */
export function LeagueLimitFields({ control, setValue }: LeagueLimitFieldsProps): ReactNode {
    const hasInningLimits = Boolean(useWatch({ control, name: 'inningLimits' }));
    const toggleInningLimits = (): void =>
        setValue('inningLimits', hasInningLimits ? null : formatInningLimits(USSSA_INNING_LIMITS), { shouldDirty: true });
    return (
        <>
            <TextField
                control={control}
                name="dailyMaxPitches"
                label="Most game pitches in a day (optional)"
                inputMode="numeric"
                testID="daily-max-input"
            />
            <FieldFrame label="League options">
                {OPTIONS.map(({ name, label }) => (
                    <Controller
                        key={name}
                        control={control}
                        name={name}
                        render={({ field }) => (
                            <Chip
                                role="checkbox"
                                label={label}
                                isSelected={field.value}
                                onPress={() => field.onChange(!field.value)}
                            />
                        )}
                    />
                ))}
                <Chip role="checkbox" label="Limit innings" isSelected={hasInningLimits} onPress={toggleInningLimits} />
            </FieldFrame>
            {hasInningLimits &&
                INNING_FIELDS.map(({ name, label }) => (
                    <TextField key={name} control={control} name={`inningLimits.${name}`} label={label} inputMode="decimal" />
                ))}
        </>
    );
}
