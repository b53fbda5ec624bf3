import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOutcome, PLAY_LABELS, type PlayKind } from '../../../domain/game';
import {
    formatSpanSituation,
    getHitterName,
    isOutcomeOfEnding,
    type AppearanceSpan,
    type GameEdit,
} from '../../../domain/gameEditing';
import { HAND_LABELS } from '../../../domain/labels';
import { getOppositeSide } from '../../../domain/players';
import { SPACING } from '../../../styles/metrics';
import { AppButton, Chip, Row, Sheet, type IconName } from '../../common';
import { FieldFrame } from '../../form';
import { IN_PLAY_ROWS, PlayButtons, type PlayRow } from '../../pitch';
import type { LogSheetProps } from './logSheet';

interface AppearanceSheetProps extends LogSheetProps {
    span: AppearanceSpan;
}

const OUTCOME_ROWS: readonly PlayRow[] = [
    ...IN_PLAY_ROWS,
    { group: 'out', kinds: ['K', 'droppedThirdStrike'] },
    { group: 'other', kinds: ['BB', 'HBP', 'incomplete'] },
];

export function AppearanceSheet({ editor, span, onSave, onOpenSheet, onClose }: AppearanceSheetProps): ReactNode {
    const { appearance, pitches } = span;
    const { id: paId, hitterId, outcome } = appearance;
    const batterSide = getOppositeSide(appearance.batterSide);
    const sideLabel = `Batted ${HAND_LABELS[batterSide].toLowerCase()}`;

    function changeOutcome(play: PlayKind): void {
        onSave(`Changed to ${PLAY_LABELS[play].toLowerCase()}`, [{ kind: 'changeOutcome', paId, play }]);
    }

    function deleteAppearance(): void {
        const ownSteps = span.steps.filter((step) => step.appearance === appearance);
        onSave(
            'At-bat deleted',
            ownSteps.map(({ entry }): GameEdit => ({ kind: 'deleteEntry', entryId: entry.id }))
        );
    }

    function renderAction(icon: IconName, label: string, onPress: () => void): ReactNode {
        return (
            <View style={styles.action}>
                <Chip icon={icon} label={label} onPress={onPress} />
            </View>
        );
    }

    return (
        <Sheet
            title={getHitterName(editor.database, hitterId)}
            subtitle={`${formatSpanSituation(span)} · ${describeOutcome(appearance)}`}
            onClose={onClose}
            testID="appearance-sheet"
        >
            <Row wraps gap={SPACING.liveGap}>
                {renderAction('account-switch', 'Wrong hitter', () => onOpenSheet({ kind: 'hitter', span }))}
                {renderAction('swap-horizontal', sideLabel, () =>
                    onSave(sideLabel, [{ kind: 'changeBatter', paId, hitterId, batterSide }])
                )}
                {renderAction('plus', 'Add a pitch', () =>
                    onOpenSheet({
                        kind: 'insertPitch',
                        span,
                        pitchIndex: Math.max(0, pitches.length - Number(outcome !== 'incomplete')),
                    })
                )}
                {renderAction('account-plus-outline', 'Add at-bat before', () => onOpenSheet({ kind: 'missedHitter', span }))}
                {outcome !== 'incomplete' &&
                    renderAction('run-fast', 'Runners and outs', () => onOpenSheet({ kind: 'playEffect', span }))}
                {isOutcomeOfEnding(outcome, 'inPlay') &&
                    renderAction('baseball-bat', 'Field and contact', () => onOpenSheet({ kind: 'contact', span }))}
            </Row>
            <FieldFrame label="Change the outcome">
                <PlayButtons rows={OUTCOME_ROWS} state={span.lastStep.before} onSelect={changeOutcome} />
            </FieldFrame>
            <AppButton label="Delete this at-bat" icon="delete-outline" mode="text" isDestructive onPress={deleteAppearance} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1, flexBasis: '45%' },
});
