import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { listAllowedPitchTypes } from '../../../domain/pitches';
import { useAppDispatch } from '../../../hooks/useStore';
import { toggleBullpenSide } from '../../../state/bullpens/bullpenThunks';
import { RESULT_COLORS, TARGET_COLORS } from '../../../styles/palette';
import { useAppTheme } from '../../../styles/theme';
import { PitchTypeRow } from '../../pitch';
import { NotSeenButton, ZonePanel } from '../../zone';
import { CallStrip } from './CallStrip';
import { LastPitchBar } from './LastPitchBar';
import { useBullpenEntry } from './useBullpenEntry';

interface BullpenEntryPanelProps {
    bullpen: LiveBullpen;
}

const MARKER_COUNT = 3;

/** The controls that record a pitch, top to bottom. */
export function BullpenEntryPanel({ bullpen }: BullpenEntryPanelProps): ReactNode {
    const { status } = useAppTheme();
    const dispatch = useAppDispatch();
    const { selection, changeSelection, selectZone, recordPitch } = useBullpenEntry(bullpen);
    const { session, pitcher, pitches } = bullpen;
    const markers = pitches
        .slice(-MARKER_COUNT)
        .map(({ zone, seq, result }) => ({ zone, label: String(seq), colors: RESULT_COLORS[result] }));
    return (
        <>
            <CallStrip bullpen={bullpen} selection={selection} onChange={changeSelection} />
            <PitchTypeRow
                types={listAllowedPitchTypes(pitcher.arsenal)}
                selectedType={selection.type}
                onSelect={(type) => changeSelection({ type })}
            />
            <ZonePanel
                batterSide={session.batterSide}
                targetZone={selection.intendedZone}
                markers={selection.isChoosingTarget ? [] : markers}
                onSelectZone={selectZone}
                onToggleSide={() => dispatch(toggleBullpenSide(session.id))}
                cornerControl={<NotSeenButton disabled={selection.isChoosingTarget} onPress={() => recordPitch(null)} />}
                style={[
                    styles.zonePanel,
                    selection.isChoosingTarget && { backgroundColor: status.warning.fill, borderColor: TARGET_COLORS.fill },
                ]}
            />
            <LastPitchBar bullpen={bullpen} />
        </>
    );
}

const styles = StyleSheet.create({
    zonePanel: { flex: 1, maxHeight: 620 },
});
