import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { findDroppedThirdStrike, findUndoableStep } from '../../domain/game';
import { isResumePending } from '../../domain/gameEditing';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { undoGameEntry } from '../../state/games/gameThunks';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Row, TextFitView, Touchable } from '../common';
import { UndoButton, VelocityButton } from '../pitch';
import { describeCount, getLiveStatus, type LiveStatus } from './liveStatus';
import type { OpenSheet } from './sheets/liveSheet';
import type { LiveGame } from './useLiveGame';
import type { PitchEntry } from './usePitchEntry';
import { findVelocityStep } from './velocityTarget';

interface LastEntryBarProps {
    live: LiveGame;
    entry: PitchEntry;
    openSheet: OpenSheet;
}

const STATUS_SIZE = { width: 235, height: 36 };
const ZONE_REQUEST: LiveStatus = { headline: 'Where did it go?', detail: 'Tap a zone first, or Not seen' };

/** Returns the action that the last entry makes likely. It is offered without blocking the next pitch. */
function findFollowUp(live: LiveGame, now: Date, openSheet: OpenSheet): { label: string; onPress: () => void } | null {
    if (isResumePending(live, now)) return { label: 'Resuming today?', onPress: () => openSheet('resume') };
    const command = findDroppedThirdStrike(live);
    return command && { label: 'Dropped 3rd strike', onPress: () => live.runCommand(command) };
}

/** The bottom row: Undo, what was just recorded, and its velocity. */
export function LastEntryBar({ live, entry, openSheet }: LastEntryBarProps): ReactNode {
    const { colors } = useAppTheme();
    const dispatch = useAppDispatch();
    const playHaptic = useHaptics();
    const followUp = findFollowUp(live, useServices().clock.getNow(), openSheet);
    const { headline, detail } = entry.isZoneRequested ? ZONE_REQUEST : getLiveStatus(live);
    const { velocity } = findVelocityStep(live, entry)?.entry ?? entry;
    const announcement = [headline, detail, describeCount(live.state)].filter(Boolean).join('. ');
    useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement, live.steps.length]);

    function undoEntry(): void {
        dispatch(undoGameEntry(live.game.id));
        entry.clearDraft();
        playHaptic('saved');
    }

    return (
        <Row gap={SPACING.liveGap} style={styles.bar}>
            <UndoButton disabled={!findUndoableStep(live.steps)} onPress={undoEntry} />
            <TextFitView accessible contentSize={STATUS_SIZE} style={styles.status} testID="live-status">
                {headline ? (
                    <AppText variant="label" weight="bold" tone={entry.isZoneRequested ? 'error' : 'default'} numberOfLines={1}>
                        {headline}
                    </AppText>
                ) : null}
                <AppText variant={headline ? 'caption' : 'small'} tone="muted" numberOfLines={headline ? 1 : 2}>
                    {detail}
                </AppText>
            </TextFitView>
            {followUp && (
                <Touchable
                    label={followUp.label}
                    onPress={followUp.onPress}
                    style={[styles.followUpButton, { backgroundColor: colors.primaryContainer }]}
                    testID="follow-up-button"
                >
                    <AppText
                        variant="caption"
                        weight="bold"
                        align="center"
                        color={colors.onPrimaryContainer}
                        maxFontSizeMultiplier={1}
                    >
                        {followUp.label}
                    </AppText>
                </Touchable>
            )}
            <VelocityButton velocity={velocity} onPress={() => openSheet('velocity')} />
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: { height: MIN_TARGET_SIZE },
    status: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 1, paddingLeft: 2 },
    followUpButton: { width: 68, paddingHorizontal: 4, borderRadius: RADIUS.control },
});
