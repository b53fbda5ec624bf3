import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { PitchCall } from '../../domain/model';
import { formatZone } from '../../domain/zones';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/metrics';
import { PITCH_TYPE_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText, FontScaleLimitContext, Row } from '../common';

interface CallRowProps {
    /** The number on the disc, from 1. */
    position: number;
    call: PitchCall;
    reason?: string;
    /** The wristband code. */
    code?: string | null;
    /** Keeps the call and the reason on one line each, for a row of fixed height. */
    isSingleLine?: boolean;
    trailing?: ReactNode;
}

/** The pitch name has room to grow this far even in a fixed row whose reason has none. */
const MIN_NAME_SCALE_LIMIT = 1.2;

/** A numbered pitch call: coloured edge, disc, pitch name, zone tag and reason. Wrap it in `Touchable` to make it pressable. */
export function CallRow({ position, call, reason, code, isSingleLine, trailing }: CallRowProps): ReactNode {
    const { colors } = useAppTheme();
    const { fill, text } = PITCH_TYPE_COLORS[call.type];
    return (
        <Row style={[styles.row, { borderColor: fill }]}>
            <View style={[styles.disc, { backgroundColor: fill }]}>
                <AppText variant="label" weight="bold" color={text} maxFontSizeMultiplier={1} aria-label={`Call ${position}:`}>
                    {position}
                </AppText>
            </View>
            <View style={styles.text}>
                <Row gap={6} wraps={!isSingleLine} style={styles.heading}>
                    <AppText
                        weight="bold"
                        maxFontSizeMultiplier={Math.max(useContext(FontScaleLimitContext), MIN_NAME_SCALE_LIMIT)}
                    >
                        {PITCH_TYPE_LABELS[call.type]}
                    </AppText>
                    <AppText
                        variant="small"
                        weight="medium"
                        color={colors.onPrimaryContainer}
                        numberOfLines={isSingleLine ? 1 : undefined}
                        aria-label={`${formatZone(call.zone)}.`}
                        style={[styles.zoneTag, { backgroundColor: colors.primaryContainer }]}
                    >
                        {formatZone(call.zone)}
                    </AppText>
                    {code ? (
                        <AppText
                            weight="bold"
                            color={colors.onPrimary}
                            style={[styles.code, { backgroundColor: colors.primary }]}
                            aria-label={`Code ${code}.`}
                            testID="wristband-code"
                        >
                            {code}
                        </AppText>
                    ) : null}
                </Row>
                {reason ? (
                    <AppText variant={isSingleLine ? 'caption' : 'small'} tone="muted" numberOfLines={isSingleLine ? 1 : undefined}>
                        {reason}
                    </AppText>
                ) : null}
            </View>
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingLeft: SPACING.inline, borderLeftWidth: 4 },
    disc: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
    text: { flex: 1, gap: 1 },
    heading: { rowGap: 0 },
    code: { marginLeft: 'auto', paddingHorizontal: 6, borderRadius: 4, overflow: 'hidden' },
    zoneTag: { flexShrink: 1, paddingHorizontal: 6, borderRadius: 4, overflow: 'hidden' },
});
