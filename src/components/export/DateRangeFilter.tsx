import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateRange } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { createRecentRange, listDateRangePresets } from '../../reports/dateRanges';
import { ChoiceChips, Row } from '../common';
import { DateField } from '../form';

interface DateRangeFilterProps {
    range: DateRange;
    onChange: (range: DateRange) => void;
}

const CUSTOM_LABEL = 'Custom';
const DEFAULT_CUSTOM_DAY_COUNT = 30;

/** Preset chips and a custom range. Moving one end past the other moves both, so the range is never inverted. */
export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactNode {
    const today = useToday();
    const [isCustom, setIsCustom] = useState(false);
    const presets = listDateRangePresets(today);
    const selectedPreset = isCustom && range.from !== null ? undefined : presets.find((preset) => isEqual(preset.range, range));
    const defaultRange = createRecentRange(today, DEFAULT_CUSTOM_DAY_COUNT);
    const from = range.from ?? defaultRange.from;
    const to = range.to ?? defaultRange.to;
    const options = [...presets.map(({ label }) => label), CUSTOM_LABEL].map((label) => ({ value: label, label }));

    function selectOption(label: string): void {
        const preset = presets.find((candidate) => candidate.label === label);
        setIsCustom(!preset);
        onChange(preset?.range ?? { from, to });
    }

    return (
        <>
            <ChoiceChips
                label="Date range"
                options={options}
                value={selectedPreset?.label ?? CUSTOM_LABEL}
                onChange={selectOption}
            />
            {!selectedPreset && (
                <Row>
                    <DateField
                        label="From"
                        value={from}
                        onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
                        style={styles.field}
                        testID="range-from"
                    />
                    <DateField
                        label="To"
                        value={to}
                        onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
                        style={styles.field}
                        testID="range-to"
                    />
                </Row>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, maxWidth: 320 },
});
