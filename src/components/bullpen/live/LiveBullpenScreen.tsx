import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLiveBullpen } from '../../../domain/bullpen';
import { formatPitchQuantity } from '../../../domain/labels';
import type { BullpenSession } from '../../../domain/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useGoBack } from '../../../hooks/useGoBack';
import { useHasSidePane } from '../../../hooks/useHasSidePane';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useAppDispatch, useDatabase } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { editBullpen } from '../../../state/bullpens/bullpenThunks';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/metrics';
import { FontScaleLimitContext, MinHeightView, Screen, Sheet } from '../../common';
import { PitcherFormSheet } from '../../roster/PitcherFormSheet';
import { BullpenNotesCard } from '../BullpenNotesCard';
import { useDeleteBullpen } from '../useDeleteBullpen';
import { BullpenEntryPanel } from './BullpenEntryPanel';
import { BullpenMenuSheet } from './BullpenMenuSheet';
import { BullpenScoreboard } from './BullpenScoreboard';
import { BullpenSidePanel } from './BullpenSidePanel';
import { BullpenSwitcher } from './BullpenSwitcher';

interface LiveBullpenScreenProps {
    session: BullpenSession;
}

const MAX_FONT_SCALE = 1.1;
/** The switcher and the scoreboard. On a low screen they scroll in the height that the entry controls leave. */
const SUMMARY_HEIGHT = 142;
const MIN_ENTRY_HEIGHT = 414;
const MIN_PAGE_HEIGHT = MIN_TARGET_SIZE + SPACING.liveGap + MIN_ENTRY_HEIGHT + 2 * SPACING.livePage;

export function LiveBullpenScreen({ session }: LiveBullpenScreenProps): ReactNode {
    useKeepScreenAwake();
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const today = useToday();
    const hasSidePane = useHasSidePane();
    const confirm = useConfirm();
    const goBack = useGoBack();
    const deleteBullpen = useDeleteBullpen();
    const [openSheet, setOpenSheet] = useState<'notes' | 'menu' | 'pitcher' | null>(null);
    const bullpen = useMemo(() => getLiveBullpen(database, session, today), [database, session, today]);
    const closeSheet = (): void => setOpenSheet(null);

    async function endBullpen(): Promise<void> {
        if (bullpen.pitches.length === 0 && session.notes === '') return deleteBullpen(session, goBack);
        const isConfirmed = await confirm({
            title: 'End this bullpen?',
            message: `${bullpen.pitcher.name} has thrown ${formatPitchQuantity(bullpen.pitches.length)}. You can reopen it from the summary.`,
            confirmLabel: 'End bullpen',
            cancelLabel: 'Keep going',
        });
        if (isConfirmed) dispatch(editBullpen({ sessionId: session.id, status: 'final' }));
    }

    return (
        <Screen
            title="Bullpen"
            subtitle={session.planName}
            isLive
            scrolls={false}
            actions={[
                { icon: 'note-edit-outline', label: 'Notes', onPress: () => setOpenSheet('notes'), testID: 'bullpen-notes-button' },
                { icon: 'flag-checkered', label: 'End bullpen', onPress: () => void endBullpen(), testID: 'end-bullpen-button' },
                {
                    icon: 'dots-vertical',
                    label: 'More actions',
                    onPress: () => setOpenSheet('menu'),
                    testID: 'bullpen-menu-button',
                },
            ]}
        >
            <FontScaleLimitContext value={MAX_FONT_SCALE}>
                <MinHeightView minHeight={MIN_PAGE_HEIGHT} style={[styles.page, hasSidePane && styles.tabletPage]}>
                    <View style={hasSidePane ? styles.sideColumn : styles.summary}>
                        <MinHeightView minHeight={SUMMARY_HEIGHT} style={styles.column}>
                            <BullpenSwitcher session={session} />
                            <BullpenScoreboard bullpen={bullpen} />
                            {hasSidePane && <BullpenSidePanel bullpen={bullpen} />}
                        </MinHeightView>
                    </View>
                    <View style={[styles.column, hasSidePane ? styles.entryColumn : styles.entry]}>
                        <BullpenEntryPanel bullpen={bullpen} />
                    </View>
                </MinHeightView>
            </FontScaleLimitContext>
            {openSheet === 'notes' && (
                <Sheet title={bullpen.pitcher.name} onClose={closeSheet}>
                    <BullpenNotesCard session={session} />
                </Sheet>
            )}
            {openSheet === 'pitcher' && <PitcherFormSheet pitcher={bullpen.pitcher} onClose={closeSheet} />}
            {openSheet === 'menu' && (
                <BullpenMenuSheet
                    bullpen={bullpen}
                    onEditPitcher={() => setOpenSheet('pitcher')}
                    onEnd={endBullpen}
                    onDelete={() => deleteBullpen(session, goBack)}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { padding: SPACING.livePage, gap: SPACING.liveGap },
    tabletPage: { flexDirection: 'row', gap: SPACING.livePage },
    column: { gap: SPACING.liveGap },
    summary: { flexBasis: SUMMARY_HEIGHT, flexShrink: 1 },
    entry: { flexBasis: MIN_ENTRY_HEIGHT, flexGrow: 1 },
    sideColumn: { width: 340 },
    entryColumn: { flex: 1 },
});
