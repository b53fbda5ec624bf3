import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BaseOutState, PlayKind } from '../../domain/game';
import { BATTED_BALL_LABELS, CONTACT_QUALITY_LABELS } from '../../domain/labels';
import { BATTED_BALL_TYPES, CONTACT_QUALITIES, contactSchema, type Contact } from '../../domain/model';
import { SPACING } from '../../styles/metrics';
import { AppButton, AppText, SegmentedChoice, Sheet } from '../common';
import { FieldDiagram } from '../field/FieldDiagram';
import { IN_PLAY_ROWS, PlayButtons } from './PlayButtons';

interface InPlaySheetProps {
    state: BaseOutState;
    initialContact?: Contact;
    /** The caller closes the sheet. */
    onSelect: (details: { play: PlayKind; contact: Contact }) => void;
    onClose: () => void;
}

const NO_CONTACT_DETAILS = contactSchema.parse({});
const BATTED_BALL_OPTIONS = BATTED_BALL_TYPES.map((value) => ({ value, label: BATTED_BALL_LABELS[value] }));
const QUALITY_OPTIONS = CONTACT_QUALITIES.map((value) => ({ value, label: CONTACT_QUALITY_LABELS[value] }));

/** The height of everything but the field, which takes what is left so that the outcomes need no scrolling. */
const FIXED_CONTENT_HEIGHT = 505;
const FIELD_ASPECT_RATIO = 1.5;
const MIN_FIELD_WIDTH = 180;

/** The outcome of a ball in play is one tap. The field and the contact above it are optional. */
export function InPlaySheet({ state, initialContact = NO_CONTACT_DETAILS, onSelect, onClose }: InPlaySheetProps): ReactNode {
    const [contact, setContact] = useState(initialContact);
    const insets = useSafeAreaInsets();
    const fieldHeight = useWindowDimensions().height - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT;

    function toggleDetail<Key extends keyof Contact>(key: Key, value: Contact[Key]): void {
        setContact({ ...contact, [key]: contact[key] === value ? null : value });
    }

    return (
        <Sheet title="Ball in play" onClose={onClose} testID="in-play-sheet">
            <View style={styles.details}>
                <View style={[styles.field, { maxWidth: Math.max(MIN_FIELD_WIDTH, fieldHeight * FIELD_ASPECT_RATIO) }]}>
                    <FieldDiagram
                        selectedLocation={contact.fieldLocation}
                        onSelectLocation={(location) => toggleDetail('fieldLocation', location)}
                    />
                </View>
                <SegmentedChoice
                    label="Batted ball"
                    options={BATTED_BALL_OPTIONS}
                    value={contact.battedBallType}
                    onChange={(value) => toggleDetail('battedBallType', value)}
                />
                <SegmentedChoice
                    label="Contact"
                    options={QUALITY_OPTIONS}
                    value={contact.contactQuality}
                    onChange={(value) => toggleDetail('contactQuality', value)}
                />
            </View>
            <PlayButtons rows={IN_PLAY_ROWS} state={state} onSelect={(play) => onSelect({ play, contact })} />
            {/* This text lies over the result row, so the second press of a double tap on "In play" saves nothing. */}
            <View>
                <AppText variant="caption" tone="muted" align="center">
                    {'Field and contact are optional; the outcome saves.\nThen tap the diamond if the runners need fixing.'}
                </AppText>
                <AppButton label="Cancel" mode="text" onPress={onClose} testID="cancel-button" />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    details: { gap: SPACING.liveGap },
    field: { width: '100%', alignSelf: 'center' },
});
