import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hitter } from '../../domain/model';
import { describeHitterRecords } from '../../domain/playerRemoval';
import { formatPlayerName } from '../../domain/players';
import { hasGeneratedName } from '../../domain/roster';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { describeHitterProfile } from '../../reports/hitter';
import { mergeHitters } from '../../state/playerRemoval/playerRemovalThunks';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton, AppIcon, AppText, Notice, RowText, Sheet, Touchable, useCardStyle } from '../common';

interface MergeReviewSheetProps {
    hitters: readonly [Hitter, Hitter];
    onMerged?: (keptId: string) => void;
    onClose: () => void;
}

interface RecordChoiceProps {
    hitter: Hitter;
    isSelected: boolean;
    onPress: () => void;
}

function RecordChoice({ hitter, isSelected, onPress }: RecordChoiceProps): ReactNode {
    const { colors } = useAppTheme();
    const database = useDatabase();
    const recordsText = useMemo(() => describeHitterRecords(database, hitter.id) ?? 'Nothing charted', [database, hitter.id]);
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            label={`${formatPlayerName(hitter)}, ${describeHitterProfile(hitter)}, ${recordsText}`}
            onPress={onPress}
            style={[useCardStyle(), styles.choice, isSelected && { borderColor: colors.primary }]}
        >
            <AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />
            <RowText title={formatPlayerName(hitter)} description={`${describeHitterProfile(hitter)}\n${recordsText}`} />
        </Touchable>
    );
}

export function MergeReviewSheet({ hitters, onMerged, onClose }: MergeReviewSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [first, second] = hitters;
    const [keptId, setKeptId] = useState(hasGeneratedName(first) && !hasGeneratedName(second) ? second.id : first.id);
    const [kept, duplicate] = keptId === first.id ? [first, second] : [second, first];

    function submitMerge(): void {
        onClose();
        if (!dispatch(mergeHitters({ keptId, duplicateId: duplicate.id }))) return;
        showToast({ message: `Merged into ${kept.name}` });
        onMerged?.(keptId);
    }

    return (
        <Sheet
            title="Merge hitters"
            subtitle="Which name and details do you want to keep?"
            footer={<AppButton label="Merge" icon="call-merge" onPress={submitMerge} testID="merge-button" />}
            onClose={onClose}
            testID="merge-review-sheet"
        >
            <View role="radiogroup" aria-label="Record to keep" style={styles.choices}>
                {hitters.map((hitter) => (
                    <RecordChoice
                        key={hitter.id}
                        hitter={hitter}
                        isSelected={hitter === kept}
                        onPress={() => setKeptId(hitter.id)}
                    />
                ))}
            </View>
            {kept.bats !== duplicate.bats && (
                <Notice tone="warning" message="These two bat differently. Each at-bat keeps the side it was charted from." />
            )}
            <AppText variant="small" tone="muted">
                {`${formatPlayerName(kept)} gets every at-bat, note and sequence of both records. This can’t be undone.`}
            </AppText>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choices: { gap: SPACING.inline },
    choice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.list, padding: SPACING.list },
});
