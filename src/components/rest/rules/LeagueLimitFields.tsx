import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { USSSA_INNING_LIMITS } from '../../../domain/rest';
import { SwitchRow } from '../../common';
import { TextField } from '../../form';
import { formatInningLimits, type RuleSetFormOutput, type RuleSetFormValues } from './ruleSetForm';

type LeagueLimitFieldsProps = Pick<UseFormReturn<RuleSetFormValues, unknown, RuleSetFormOutput>, 'control' | 'setValue'>;

const OPTIONS = [
    {
        name: 'usesLastHitterCount',
        title: 'He may finish the hitter',
        description: 'Rest follows the count at the first pitch to his last hitter.',
    },
    { name: 'warnsOnThirdDay', title: 'Third day in a row', description: 'Warn before a game on a third straight day.' },
    {
        name: 'warnsOnSecondGame',
        title: 'Second game in one day',
        description: 'Warn when he has already pitched in a game that day.',
    },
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
            {OPTIONS.map(({ name, ...texts }) => (
                <Controller
                    key={name}
                    control={control}
                    name={name}
                    render={({ field }) => (
                        <SwitchRow {...texts} value={field.value} onChange={field.onChange} testID={`${name}-switch`} />
                    )}
                />
            ))}
            <SwitchRow
                title="Limit innings"
                description="Enter 3.1 for three innings and one out."
                value={hasInningLimits}
                onChange={toggleInningLimits}
                testID="inning-limits-switch"
            />
            {hasInningLimits &&
                INNING_FIELDS.map(({ name, label }) => (
                    <TextField key={name} control={control} name={`inningLimits.${name}`} label={label} inputMode="decimal" />
                ))}
        </>
    );
}
