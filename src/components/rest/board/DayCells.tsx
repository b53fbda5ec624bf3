import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, parseCalendarDay } from '../../../domain/calendar';
import type { CalendarDay } from '../../../domain/model';
import { explainRestStatus, type RestStatus } from '../../../domain/rest';
import { formatInningsPitched } from '../../../domain/statistics';
import { useAppTheme } from '../../../styles/theme';
import { AppIcon, AppText, FontScaleLimitContext } from '../../common';
import { REST_LEVEL_STYLES } from '../restLevelStyles';

interface DayLabelsProps {
    days: readonly CalendarDay[];
}

interface DayCellsProps {
    statuses: readonly RestStatus[];
    /** The day of a projected outing, drawn as a ball. */
    outingDay?: CalendarDay;
}

/** Seven columns beside a name leave about 30 points each. */
const MAX_FONT_SCALE = 1.15;

/** What a screen reader announces for a cell. */
function describeCell(status: RestStatus): string {
    return [`${formatDay(status.day, 'weekday')}: ${explainRestStatus(status)}`, ...status.cautions].join(', ');
}

export function DayLabels({ days }: DayLabelsProps): ReactNode {
    return (
        <View aria-hidden style={styles.row}>
            <FontScaleLimitContext value={MAX_FONT_SCALE}>
                {days.map((day, index) => (
                    <View key={day} style={styles.column}>
                        <AppText
                            variant="caption"
                            weight={index === 0 ? 'bold' : 'regular'}
                            tone={index === 0 ? 'default' : 'muted'}
                        >
                            {formatDay(day, 'shortWeekday')}
                        </AppText>
                        <AppText variant="label" weight={index === 0 ? 'bold' : 'regular'}>
                            {parseCalendarDay(day).getDate()}
                        </AppText>
                    </View>
                ))}
            </FontScaleLimitContext>
        </View>
    );
}

/** One cell per day: the pitches or innings allowed, or a bed on a day of rest. A limited day is outlined. */
export function DayCells({ statuses, outingDay }: DayCellsProps): ReactNode {
    const theme = useAppTheme();

    function renderCell(status: RestStatus): ReactNode {
        const { day, level, allowedPitchCount, allowedOutCount } = status;
        if (day === outingDay) {
            const { primary, onPrimary } = theme.colors;
            return (
                <View
                    key={day}
                    accessible
                    role="img"
                    aria-label={`${formatDay(day, 'weekday')}: he pitches`}
                    style={[styles.column, styles.cell, { backgroundColor: primary, borderColor: primary }]}
                >
                    <AppIcon name="baseball" size={18} color={onPrimary} />
                </View>
            );
        }
        const { tone, icon } = REST_LEVEL_STYLES[level];
        const { fill, text } = theme.status[tone];
        return (
            <View
                key={day}
                accessible
                role="img"
                aria-label={describeCell(status)}
                style={[styles.column, styles.cell, { backgroundColor: fill, borderColor: level === 'limited' ? text : fill }]}
                testID={`day-${level}`}
            >
                {level === 'resting' ? (
                    <AppIcon name={icon} size={18} tone={tone} />
                ) : (
                    <>
                        <AppText variant="label" weight="bold" tone={tone}>
                            {allowedOutCount === null ? allowedPitchCount : formatInningsPitched(allowedOutCount)}
                        </AppText>
                        {allowedOutCount !== null && (
                            <AppText variant="caption" tone={tone}>
                                inn
                            </AppText>
                        )}
                    </>
                )}
            </View>
        );
    }

    return (
        <View style={styles.row}>
            <FontScaleLimitContext value={MAX_FONT_SCALE}>{statuses.map(renderCell)}</FontScaleLimitContext>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 2 },
    column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    cell: { minHeight: 36, borderRadius: 6, borderWidth: 1 },
});
