import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { formatDay, parseCalendarDay, toCalendarDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { useAppTheme } from '../../styles/theme';
import { Sheet } from '../common';
import { SelectField } from './SelectField';

interface DateFieldProps {
    label: string;
    value: CalendarDay;
    onChange: (day: CalendarDay) => void;
    error?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

registerTranslation('en', en);

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
    const theme = useAppTheme();
    const [isOpen, setIsOpen] = useState(false);

    function selectDate({ date }: { date: Date | undefined }): void {
        setIsOpen(false);
        if (date) onChange(toCalendarDay(date));
    }

    return (
        <>
            <SelectField {...fieldProps} value={formatDay(value, 'long')} icon="calendar" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet
                    title={fieldProps.label}
                    subtitle={formatDay(value, 'long')}
                    scrolls={false}
                    onClose={() => setIsOpen(false)}
                >
                    <View style={styles.calendar}>
                        {/* The month's name has 70% opacity, which leaves the muted colour below 4.5:1. */}
                        <ThemeProvider theme={{ ...theme, colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface } }}>
                            <Calendar locale="en" mode="single" date={parseCalendarDay(value)} onChange={selectDate} />
                        </ThemeProvider>
                    </View>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // The calendar's month buttons are 40 points a side and have no size prop. The scale makes them 44.
    calendar: { width: '92%', height: 436, flexShrink: 1, alignSelf: 'center', marginVertical: 6, transform: [{ scale: 1.1 }] },
});
