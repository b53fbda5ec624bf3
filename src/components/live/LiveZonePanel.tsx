import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { listPitchMarkers, NotSeenButton, ZonePanel } from '../zone';
import { FlickLayer } from './flick/FlickLayer';
import type { LiveGame } from './useLiveGame';
import type { PitchEntry } from './usePitchEntry';

interface LiveZonePanelProps {
    live: LiveGame;
    entry: PitchEntry;
    style: StyleProp<ViewStyle>;
}

export function LiveZonePanel({ live, entry, style }: LiveZonePanelProps): ReactNode {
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
            cornerControl={<NotSeenButton isSelected={entry.zone === null} onPress={() => entry.selectZone(null)} />}
        />
    );
}
