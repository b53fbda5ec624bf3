import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../domain/count';
import { countGamePitches, type PitchCommand } from '../../../domain/game';
import type { EntryResult } from '../../../domain/labels';
import { useRepeatGuard } from '../../../hooks/useRepeatGuard';
import { AppButton, AppText, FigureGrid, Sheet } from '../../common';
import { InPlaySheet, ResultRow } from '../../pitch';
import type { LiveSheetProps } from './liveSheet';

/** Records pitches by their result alone, one tap each. */
export function CatchUpSheet({ live, onClose }: LiveSheetProps): ReactNode {
    const { state, steps, pitcher, hitterName } = live;
    const isRepeatPress = useRepeatGuard();
    const [isOutcomeRequested, setIsOutcomeRequested] = useState(false);

    function savePitch(details: Pick<PitchCommand, 'result' | 'play' | 'contact'>): void {
        setIsOutcomeRequested(false);
        live.runCommand({ kind: 'pitch', type: 'OTHER', zone: null, ...details });
    }

    function selectResult(result: EntryResult): void {
        if (result === 'inPlay') setIsOutcomeRequested(true);
        else if (!isRepeatPress(result)) savePitch({ result });
    }

    if (isOutcomeRequested) {
        return (
            <InPlaySheet
                state={state}
                onSelect={(details) => savePitch({ result: 'inPlay', ...details })}
                onClose={() => setIsOutcomeRequested(false)}
            />
        );
    }
    return (
        <Sheet
            title="Missed pitches"
            subtitle="Tap each result. They count toward his limit and rest, with no type or location."
            onClose={onClose}
            footer={<AppButton label="Caught up" onPress={onClose} />}
            testID="catch-up-sheet"
        >
            <AppText weight="medium" align="center" numberOfLines={1}>
                {hitterName}
            </AppText>
            <FigureGrid
                figures={[
                    { label: 'Count', value: formatCount(state) },
                    { label: 'Outs', value: String(state.outs) },
                    { label: 'Pitches', value: String(countGamePitches(steps, pitcher.id)) },
                ]}
            />
            <ResultRow onSelect={selectResult} />
        </Sheet>
    );
}
