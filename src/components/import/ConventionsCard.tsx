import type { ReactNode } from 'react';
import { formatDay } from '../../domain/calendar';
import { LOCATION_SCHEMES, type DateOrder, type FileMapping, type SpeedUnit } from '../../domain/model';
import { DATE_ORDERS, resolveConvention } from '../../importers/rows/conventions';
import { SectionCard, SegmentedChoice } from '../common';
import { DateField, FieldFrame, PickerField } from '../form';
import { LOCATION_SCHEME_LABELS } from './importLabels';
import type { PreviewProps } from './previewProps';

const SPEED_UNIT_OPTIONS = [
    { value: 'mph', label: 'mph' },
    { value: 'kmh', label: 'km/h' },
] as const;

/** Asks about whatever the file can mean in more than one way. */
export function ConventionsCard({ preview: { reading }, choices, onChange }: PreviewProps): ReactNode {
    if (!reading) return null;
    const { hasDates, dateOrder, ambiguousDate, speedUnit, meanSpeed, locationScheme } = reading.conventions;
    if (hasDates && dateOrder.isCertain && speedUnit.isCertain && locationScheme.isCertain) return null;
    const mapping = choices.mapping ?? reading.mapping;
    const scheme = resolveConvention(locationScheme, mapping.locationScheme);
    const changeMapping = (changes: Partial<FileMapping>): void => onChange({ mapping: { ...mapping, ...changes } });
    return (
        <SectionCard title="The file doesn’t say" subtitle="Check these before you import." testID="import-questions">
            {!hasDates && (
                <DateField
                    label="Date of these pitches"
                    value={choices.defaultDay}
                    onChange={(defaultDay) => onChange({ defaultDay })}
                />
            )}
            {!dateOrder.isCertain && ambiguousDate && (
                <FieldFrame label={`Which day is ${ambiguousDate.text}?`}>
                    <SegmentedChoice<DateOrder | null>
                        label="Date order"
                        options={DATE_ORDERS.map((value) => ({ value, label: formatDay(ambiguousDate[value], 'long') }))}
                        value={resolveConvention(dateOrder, mapping.dateOrder)}
                        onChange={(value) => changeMapping({ dateOrder: value })}
                    />
                </FieldFrame>
            )}
            {!speedUnit.isCertain && (
                <FieldFrame label={`Speeds average ${Math.round(meanSpeed)}. In which unit?`}>
                    <SegmentedChoice<SpeedUnit | null>
                        label="Speed unit"
                        options={SPEED_UNIT_OPTIONS}
                        value={resolveConvention(speedUnit, mapping.speedUnit)}
                        onChange={(value) => changeMapping({ speedUnit: value })}
                    />
                </FieldFrame>
            )}
            {!locationScheme.isCertain && scheme && (
                <PickerField
                    label="How are the zones numbered?"
                    value={LOCATION_SCHEME_LABELS[scheme].title}
                    hint={LOCATION_SCHEME_LABELS[scheme].description}
                    sheetTitle="Zone numbers"
                    options={LOCATION_SCHEMES.map((id) => ({ id, ...LOCATION_SCHEME_LABELS[id] }))}
                    selectedId={scheme}
                    onChange={(id) => changeMapping({ locationScheme: LOCATION_SCHEMES.find((value) => value === id) ?? null })}
                />
            )}
        </SectionCard>
    );
}
