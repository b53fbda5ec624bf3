import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Zone } from '../../domain/model';
import type { ColorPair } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

/** A numbered disc for one pitch. */
export interface ZoneMarker {
    readonly zone: Zone | null;
    readonly label: string;
    readonly colors: ColorPair;
}

interface ZoneMarkersProps {
    markers: readonly ZoneMarker[];
}

const MAX_VISIBLE_MARKER_COUNT = 4;

/** The discs of one cell; the latest four fit. */
export function ZoneMarkers({ markers }: ZoneMarkersProps): ReactNode {
    const { colors: themeColors } = useAppTheme();
    const size = markers.length === 1 ? 28 : 21;
    return (
        <View style={styles.markers}>
            {markers.slice(-MAX_VISIBLE_MARKER_COUNT).map(({ label, colors }) => (
                <View
                    key={label}
                    style={[
                        styles.disc,
                        { width: size, height: size, backgroundColor: colors.fill, borderColor: themeColors.onSurfaceVariant },
                    ]}
                >
                    <AppText
                        variant={markers.length === 1 ? 'label' : 'caption'}
                        weight="bold"
                        color={colors.text}
                        maxFontSizeMultiplier={1}
                    >
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    markers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1, maxWidth: 44 },
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 14, borderWidth: 1 },
});
