import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateRange } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { createRecentRange, listDateRangePresets } from '../../reports/dateRanges';
import { Chip, Row } from '../common';
import { DateField } from './DateField';

interface DateRangeFilterProps {
    range: DateRange;
    onChange: (range: DateRange) => void;
}

const CUSTOM_LABEL = 'Custom';
/** Narrower than the gap of `ChoiceChips`, so that all five chips fit one line at 375 points. */
const CHIP_GAP = 6;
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
    const labels = [...presets.map(({ label }) => label), CUSTOM_LABEL];
    const selectedLabel = selectedPreset?.label ?? CUSTOM_LABEL;

    function selectOption(label: string): void {
        const preset = presets.find((candidate) => candidate.label === label);
        setIsCustom(!preset);
        onChange(preset?.range ?? { from, to });
    }

    return (
        <>
            <Row role="radiogroup" aria-label="Date range" gap={CHIP_GAP} wraps>
                {labels.map((label) => (
                    <Chip
                        key={label}
                        role="radio"
                        label={label}
                        isSelected={label === selectedLabel}
                        onPress={() => selectOption(label)}
                    />
                ))}
            </Row>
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
