import type { ReactNode } from 'react';
import { describeOutcome } from '../../domain/game';
import type { PlateAppearance } from '../../domain/model';
import { getOutcomeGroup } from '../../domain/scouting';
import { StatusChip } from '../common';

interface OutcomeChipProps {
    appearance: PlateAppearance;
}

/** Neither tone is amber or red, which mark problems in the log. */
export function OutcomeChip({ appearance }: OutcomeChipProps): ReactNode {
    const hasReached = getOutcomeGroup(appearance.outcome) !== 'out' && appearance.outcome !== 'incomplete';
    return <StatusChip label={describeOutcome(appearance)} tone={hasReached ? 'info' : 'neutral'} testID="outcome-chip" />;
}
