import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { advanceOrder, getCurrentHitterName, type GameState } from '../../../domain/game';
import { getEndingPlay, type PitchDetails } from '../../../domain/gameEditing';
import { formatPitchQuantity } from '../../../domain/labels';
import type { Contact, PitchType, Side } from '../../../domain/model';
import { listAllowedPitchTypes } from '../../../domain/pitches';
import { useConfirm } from '../../../hooks/useConfirm';
import { useDatabase } from '../../../hooks/useStore';
import { SPACING } from '../../../styles/metrics';
import { AppButton, AppText, Chip, Row, SegmentedChoice, Sheet, Touchable } from '../../common';
import { InPlaySheet, PitchTypeRow, ResultRow, VelocitySheet } from '../../pitch';
import { ZonePanel } from '../../zone';

interface PitchFormSheetProps {
    title: string;
    subtitle: string;
    initialDetails: PitchDetails;
    initialContact?: Contact;
    arsenal: readonly PitchType[];
    batterSide: Side;
    /** The situation in which the pitch is thrown. */
    state: GameState;
    /** How many pitches of the same plate appearance follow this one. */
    laterPitchCount: number;
    /** Renders the controls before the submit button. */
    renderActions?: (isDirty: boolean) => ReactNode;
    submitLabel: string;
    onSubmit: (details: PitchDetails) => void;
    onClose: () => void;
}

const ZONE_FIELD_OPTIONS = [
    { value: 'zone', label: 'Location' },
    { value: 'intendedZone', label: 'Target' },
] as const;

const NO_ZONE_LABELS = { zone: 'Not seen', intendedZone: 'No target' };

/** The controls of Live Tracking, as a form for one pitch. */
export function PitchFormSheet(props: PitchFormSheetProps): ReactNode {
    const { title, subtitle, initialDetails, initialContact, arsenal, batterSide, state, laterPitchCount } = props;
    const database = useDatabase();
    const confirm = useConfirm();
    const [details, setDetails] = useState(initialDetails);
    const [zoneField, setZoneField] = useState<'zone' | 'intendedZone'>('zone');
    const [nestedSheet, setNestedSheet] = useState<'velocity' | 'inPlay' | null>(null);
    const changeDetails = (changes: Partial<PitchDetails>): void => setDetails({ ...details, ...changes });

    async function submitDetails(submitted: PitchDetails): Promise<void> {
        setNestedSheet(null);
        if (getEndingPlay(submitted) && laterPitchCount > 0) {
            const nextHitterName = getCurrentHitterName(database, { ...state, order: advanceOrder(state.order) });
            const message = `The ${formatPitchQuantity(laterPitchCount)} after this one will go to ${nextHitterName}.`;
            if (!(await confirm({ title: 'End the at-bat here?', message, confirmLabel: 'End it here' }))) return;
        }
        props.onSubmit(submitted);
    }

    const footer = (
        <Row>
            {props.renderActions?.(!isEqual(details, initialDetails))}
            <AppButton label={props.submitLabel} onPress={() => submitDetails(details)} style={styles.fill} testID="save-button" />
        </Row>
    );
    return (
        <>
            <Sheet title={title} subtitle={subtitle} footer={footer} onClose={props.onClose} testID="pitch-sheet">
                <View style={styles.controls}>
                    <PitchTypeRow
                        types={listAllowedPitchTypes([...arsenal, initialDetails.type])}
                        selectedType={details.type}
                        onSelect={(type) => changeDetails({ type })}
                    />
                    <Row>
                        <View style={styles.fill}>
                            <SegmentedChoice
                                label="The grid sets"
                                options={ZONE_FIELD_OPTIONS}
                                value={zoneField}
                                onChange={setZoneField}
                            />
                        </View>
                        <Chip
                            icon="speedometer"
                            label={details.velocity === null ? 'Add mph' : `${details.velocity} mph`}
                            onPress={() => setNestedSheet('velocity')}
                            testID="edit-velocity-button"
                        />
                    </Row>
                    <ZonePanel
                        batterSide={batterSide}
                        selectedZones={zoneField === 'zone' && details.zone ? [details.zone] : []}
                        targetZone={details.intendedZone}
                        onSelectZone={(zone) => changeDetails({ [zoneField]: zone })}
                        cornerControl={
                            <Touchable
                                label={NO_ZONE_LABELS[zoneField]}
                                onPress={() => changeDetails({ [zoneField]: null })}
                                testID="clear-zone-button"
                            >
                                <AppText variant="caption" weight="bold" tone="primary" align="center" maxFontSizeMultiplier={1.15}>
                                    {NO_ZONE_LABELS[zoneField]}
                                </AppText>
                            </Touchable>
                        }
                    />
                    <ResultRow
                        selectedResult={details.result}
                        onSelect={(result) => (result === 'inPlay' ? setNestedSheet('inPlay') : changeDetails({ result }))}
                    />
                </View>
            </Sheet>
            {nestedSheet === 'velocity' && (
                <VelocitySheet
                    subtitle={title}
                    initialVelocity={details.velocity}
                    onSave={(velocity) => changeDetails({ velocity })}
                    onClose={() => setNestedSheet(null)}
                />
            )}
            {nestedSheet === 'inPlay' && (
                <InPlaySheet
                    state={state}
                    initialContact={initialContact}
                    onSelect={(ending) => submitDetails({ ...details, result: 'inPlay', ...ending })}
                    onClose={() => setNestedSheet(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.inline, marginBottom: -SPACING.inline },
    fill: { flex: 1 },
});
