import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';
import { listPitchMarkers, ZonePanel } from '../zone';
import { FlickLayer } from './flick/FlickLayer';
import type { LiveGame } from './useLiveGame';
import type { PitchEntry } from './usePitchEntry';

interface LiveZonePanelProps {
    live: LiveGame;
    entry: PitchEntry;
    style: StyleProp<ViewStyle>;
}

export function LiveZonePanel({ live, entry, style }: LiveZonePanelProps): ReactNode {
    const { colors } = useAppTheme();
    const isNotSeen = entry.zone === null;

    function toggleBatterSide(): void {
        live.runCommand({ kind: 'toggleBatterSide' });
        entry.clearDraft();
    }

    function renderFlickGrid(grid: ReactNode): ReactNode {
        return (
            <FlickLayer
                batterSide={live.batterSide}
                onRelease={(zone, result) => (result ? entry.submitResult(result, zone) : entry.selectZone(zone))}
            >
                {grid}
            </FlickLayer>
        );
    }

    return (
        <ZonePanel
            batterSide={live.batterSide}
            onToggleSide={toggleBatterSide}
            selectedZones={entry.zone ? [entry.zone] : []}
            targetZone={entry.intendedZone}
            markers={live.openAppearance && listPitchMarkers(live.openAppearance)}
            onSelectZone={entry.selectZone}
            isHighlighted={entry.isZoneRequested}
            renderGrid={live.database.settings.isFlickEntryEnabled ? renderFlickGrid : undefined}
            style={style}
            cornerControl={
                <Touchable
                    label={isNotSeen ? 'Not seen, selected' : 'Not seen'}
                    onPress={() => entry.selectZone(null)}
                    style={[
                        styles.notSeenButton,
                        { borderColor: colors.outline, backgroundColor: isNotSeen ? colors.primary : colors.surface },
                    ]}
                    testID="not-seen-button"
                >
                    <AppText
                        variant="caption"
                        weight="medium"
                        align="center"
                        color={isNotSeen ? colors.onPrimary : colors.onSurface}
                    >
                        {'Not\nseen'}
                    </AppText>
                </Touchable>
            }
        />
    );
}

const styles = StyleSheet.create({
    notSeenButton: { maxWidth: 88, borderWidth: 1, borderRadius: RADIUS.control },
});
