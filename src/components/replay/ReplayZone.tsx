import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { isGameEvent } from '../../domain/game';
import { getFrameAppearance, type ReplayFrame } from '../../reports/game/replayFrames';
import { listPitchMarkers, ZonePanel } from '../zone';

interface ReplayZoneProps {
    frame: ReplayFrame;
    style: StyleProp<ViewStyle>;
}

/** The pitches of the appearance up to `frame`, with the location and the target of its own pitch highlighted. */
export function ReplayZone({ frame, style }: ReplayZoneProps): ReactNode {
    const { step, span } = frame;
    const pitch = isGameEvent(step.entry) ? null : step.entry;
    return (
        <ZonePanel
            batterSide={span.appearance.batterSide}
            markers={listPitchMarkers(getFrameAppearance(frame))}
            selectedZones={pitch?.zone && pitch.zone !== pitch.intendedZone ? [pitch.zone] : []}
            targetZone={pitch?.intendedZone}
            style={style}
        />
    );
}
