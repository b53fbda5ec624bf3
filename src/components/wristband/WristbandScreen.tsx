import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Pitcher } from '../../domain/model';
import { describeOutdatedCard, findWristbandCard, listCardTypes } from '../../domain/wristband';
import { useConfirm } from '../../hooks/useConfirm';
import { useShareExport } from '../../hooks/useShareExport';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { buildWristbandPdf } from '../../reports/wristband';
import { deleteWristbandCard } from '../../state/wristband/wristbandThunks';
import { AppButton, AppText, Columns, EmptyState, Notice, Row, Screen, SectionCard } from '../common';
import { CallCodesCard } from './CallCodesCard';
import { CardSetupSheet } from './CardSetupSheet';
import { InsertPreviewCard } from './InsertPreviewCard';

interface WristbandScreenProps {
    pitcher: Pitcher;
}

export function WristbandScreen({ pitcher }: WristbandScreenProps): ReactNode {
    const card = findWristbandCard(useDatabase(), pitcher.id);
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const today = useToday();
    const { sharePdf, isSharing } = useShareExport();
    const [isSetupOpen, setIsSetupOpen] = useState(false);
    const openSetup = (): void => setIsSetupOpen(true);
    const outdatedText = card && describeOutdatedCard(card, pitcher.arsenal);

    async function requestDeletion(): Promise<void> {
        const message = 'Codes will no longer show on his recommendations.';
        if (await confirm({ title: 'Delete this card?', message, confirmLabel: 'Delete card', isDestructive: true })) {
            dispatch(deleteWristbandCard(pitcher.id));
        }
    }

    return (
        <Screen title="Wristband" subtitle={pitcher.name} width="wide">
            {outdatedText && (
                <Notice
                    tone="warning"
                    message={`${outdatedText} Its printed codes still work.`}
                    action={{ label: 'Replace', onPress: openSetup }}
                    testID="outdated-card-notice"
                />
            )}
            {card ? (
                <Columns
                    first={
                        <>
                            <SectionCard
                                title={`Card ${card.cardNumber}`}
                                subtitle={listCardTypes(card)
                                    .map((type) => PITCH_TYPE_LABELS[type])
                                    .join(' · ')}
                                action={{ icon: 'delete-outline', label: 'Delete card', onPress: requestDeletion }}
                            >
                                <AppText variant="small" tone="muted">
                                    In a game, each recommendation shows a code. Tap the call you shout, and its code changes.
                                </AppText>
                                <Row wraps>
                                    <AppButton
                                        label="Print"
                                        icon="printer"
                                        isBusy={isSharing}
                                        onPress={() => void sharePdf(() => buildWristbandPdf(card, pitcher, today))}
                                        style={styles.button}
                                        testID="print-card-button"
                                    />
                                    <AppButton
                                        label="New card"
                                        icon="shuffle-variant"
                                        mode="outlined"
                                        onPress={openSetup}
                                        style={styles.button}
                                    />
                                </Row>
                            </SectionCard>
                            <CallCodesCard key={card.id} card={card} />
                        </>
                    }
                    second={<InsertPreviewCard card={card} />}
                />
            ) : (
                <EmptyState
                    icon="card-bulleted-outline"
                    title="Call pitches by number"
                    message="You shout three digits and he reads the pitch off his wrist. Every call has several codes, so there are no signs to steal."
                    action={{ label: 'Make a card', onPress: openSetup, testID: 'new-card-button' }}
                />
            )}
            {isSetupOpen && <CardSetupSheet pitcher={pitcher} currentCard={card} onClose={() => setIsSetupOpen(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
