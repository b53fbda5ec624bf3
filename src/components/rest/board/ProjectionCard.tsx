import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../domain/calendar';
import type { Database } from '../../../domain/database';
import { formatPitchQuantity } from '../../../domain/labels';
import { MAX_OUTING_OUT_COUNT, MAX_OUTING_PITCH_COUNT, type CalendarDay, type Pitcher } from '../../../domain/model';
import {
    describeRestCost,
    formatInnings,
    getRestStatus,
    getRuleSet,
    listBoardDays,
    listGameRestTiers,
    listProjectionWarnings,
    projectRestStatus,
    type Projection,
} from '../../../domain/rest';
import { SPACING } from '../../../styles/metrics';
import { AppText, DataTable, Notice, SectionCard, Stepper } from '../../common';
import { DayChips } from '../DayChips';
import { DayCells, DayLabels } from './DayCells';

interface ProjectionCardProps {
    database: Database;
    pitcher: Pitcher;
    today: CalendarDay;
}

const INITIAL_WORK = { pitchCount: 40, outCount: 9 };

/** "If he throws N": his week after an outing that has not happened. Nothing is stored. */
export function ProjectionCard({ database, pitcher, today }: ProjectionCardProps): ReactNode {
    const { restRules, inningLimits } = getRuleSet(database, pitcher.restRuleSetId);
    const [input, setInput] = useState({ ...INITIAL_WORK, date: today });
    const countsPitches = !inningLimits || restRules.length > 0;
    const projection: Projection = {
        kind: 'game',
        date: input.date,
        pitchCount: countsPitches ? input.pitchCount : 0,
        outCount: inningLimits ? input.outCount : 0,
    };
    const { date, pitchCount, outCount } = projection;
    const days = listBoardDays(today);
    const statuses = days.map((day) => projectRestStatus(database, pitcher.id, day, projection));
    const warnings = listProjectionWarnings(getRestStatus(database, pitcher.id, date), projection);
    const tierRows = listGameRestTiers(database, pitcher.id, date).map((tier) => [
        `${tier.outCount > 0 ? formatInnings(tier.outCount) : formatPitchQuantity(tier.pitchCount)} or more`,
        formatDay(tier.availableOn, 'withWeekday'),
    ]);
    const dayText = date === today ? 'today' : `on ${formatDay(date, 'weekday')}`;
    return (
        <SectionCard
            title={`If he throws ${countsPitches ? pitchCount : formatInnings(outCount)} ${dayText}`}
            testID="projection-card"
        >
            <DayChips label="Day of the outing" days={days} value={date} onChange={(day) => setInput({ ...input, date: day })} />
            {countsPitches && (
                <Stepper
                    label="Pitches"
                    value={pitchCount}
                    min={5}
                    max={MAX_OUTING_PITCH_COUNT}
                    step={5}
                    onChange={(value) => setInput({ ...input, pitchCount: value })}
                    testID="projected-pitches"
                />
            )}
            {inningLimits && (
                <Stepper
                    label="Outs"
                    value={outCount}
                    min={1}
                    max={MAX_OUTING_OUT_COUNT}
                    onChange={(value) => setInput({ ...input, outCount: value })}
                    testID="projected-outs"
                />
            )}
            <AppText weight="bold" aria-live="polite" testID="projected-rest">
                {upperFirst(describeRestCost(projectRestStatus(database, pitcher.id, date, projection)))}
            </AppText>
            <View style={styles.week}>
                <DayLabels days={days} />
                <DayCells statuses={statuses} outingDay={date} />
            </View>
            {warnings.length > 0 && <Notice tone="warning" message={`${warnings.join('. ')}.`} />}
            {tierRows.length > 0 && <DataTable table={{ columns: [`If he throws ${dayText}`, 'He is back'], rows: tierRows }} />}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    week: { gap: SPACING.tight },
});
