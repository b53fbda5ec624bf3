import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecord } from '../../domain/database';
import type { CalendarDay } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { describeRestStatus, getRestStatus } from '../../domain/rest';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Row, StatusChip } from '../common';
import { SelectField } from '../form';
import { PitcherPickerSheet } from './PitcherPickerSheet';
import { REST_LEVEL_STYLES } from './restLevelStyles';

interface PitcherSelectFieldProps {
    label: string;
    pitcherId: string | null;
    /** The day of the rest status; defaults to today. */
    day?: CalendarDay;
    placeholder?: string;
    includesArchived?: boolean;
    error?: string;
    onChange: (pitcherId: string) => void;
    testID?: string;
}

/** A field that opens the pitcher picker, with the chosen pitcher's rest status below it. */
export function PitcherSelectField({
    pitcherId,
    day,
    placeholder = 'Choose a pitcher',
    includesArchived,
    onChange,
    testID = 'pitcher-select',
    ...fieldProps
}: PitcherSelectFieldProps): ReactNode {
    const database = useDatabase();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);
    const pitcher = findRecord(database.pitchers, pitcherId);
    const status = useMemo(() => pitcher && getRestStatus(database, pitcher.id, day ?? today), [database, pitcher, day, today]);
    return (
        <View style={styles.field}>
            <SelectField
                {...fieldProps}
                value={pitcher && formatPlayerName(pitcher)}
                placeholder={placeholder}
                onPress={() => setIsOpen(true)}
                testID={testID}
            />
            {status && (
                <Row>
                    <StatusChip label={describeRestStatus(status)} {...REST_LEVEL_STYLES[status.level]} testID="rest-status-chip" />
                </Row>
            )}
            {isOpen && (
                <PitcherPickerSheet
                    title={fieldProps.label}
                    selectedId={pitcherId}
                    day={day}
                    includesArchived={includesArchived}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
});
