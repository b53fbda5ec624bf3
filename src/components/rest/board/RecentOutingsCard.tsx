import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../domain/calendar';
import { findRecord, type Database } from '../../../domain/database';
import { formatPitchQuantity } from '../../../domain/labels';
import type { CalendarDay, Pitcher } from '../../../domain/model';
import { formatInnings, getRuleSet, listRecentOutings, type OutingWorkload } from '../../../domain/rest';
import { AppButton, AppIcon, AppText, ListRow, SectionCard } from '../../common';
import type { OutingDraft } from '../outingForm';

export interface RecentOutingsCardProps {
    database: Database;
    pitcher: Pitcher;
    today: CalendarDay;
    onEditOuting: (draft: OutingDraft) => void;
    onOpenBullpen: (sessionId: string) => void;
}

/** The counts behind his status. A tap on a game corrects its official count. */
export function RecentOutingsCard({ database, pitcher, today, onEditOuting, onOpenBullpen }: RecentOutingsCardProps): ReactNode {
    const pitcherId = pitcher.id;
    const outings = useMemo(() => listRecentOutings(database, pitcherId, today), [database, pitcherId, today]);
    const { inningLimits } = getRuleSet(database, pitcher.restRuleSetId);

    function renderOuting(
        { kind, date, pitchCount, outCount, outingId, externalOuting }: OutingWorkload,
        index: number
    ): ReactNode {
        const game = findRecord(database.games, outingId);
        const isEstimated = !outingId && externalOuting?.outCount === null;
        const facts = [
            game ? `vs ${game.opponent}` : externalOuting?.label || (kind === 'game' ? 'Game' : 'Bullpen'),
            inningLimits && kind === 'game' && `${isEstimated ? 'about ' : ''}${formatInnings(outCount)}`,
            externalOuting?.pitchCount === pitchCount && (game ? 'official count' : 'no chart'),
        ];
        const rowProps = {
            title: `${formatPitchQuantity(pitchCount)} on ${formatDay(date, 'withWeekday')}`,
            description: facts.filter(Boolean).join(' · '),
            testID: 'recent-outing',
        };
        if (outingId && kind === 'bullpen') return <ListRow key={index} {...rowProps} onPress={() => onOpenBullpen(outingId)} />;
        const draft = externalOuting ?? { pitcherId, date, gameId: outingId };
        return (
            <ListRow
                key={index}
                {...rowProps}
                trailing={<AppIcon name="pencil-outline" size={20} />}
                onPress={() => onEditOuting(draft)}
            />
        );
    }

    return (
        <SectionCard title="Last 30 days" subtitle={outings.length > 0 ? 'Tap a game to enter its official count' : undefined}>
            {outings.length > 0 ? (
                <View>{outings.map(renderOuting)}</View>
            ) : (
                <AppText tone="muted">No outings. Add any that he threw for another team.</AppText>
            )}
            <AppButton
                label="Add outing without a chart"
                icon="plus"
                mode="outlined"
                onPress={() => onEditOuting({ pitcherId, date: today })}
                testID="add-pitcher-outing-button"
            />
        </SectionCard>
    );
}
