import uniq from 'lodash/uniq';
import type { Pitcher } from '../../domain/model';
import type { RuleSet } from '../../domain/rest';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch } from '../../hooks/useStore';
import { assignRuleSet } from '../../state/rest/restThunks';

/** Returns a function that gives `pitchers` a rule set, and offers its daily maximum as their pitch limit. */
export function useAssignRuleSet(): (pitchers: readonly Pitcher[], ruleSet: RuleSet) => Promise<void> {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    return async (pitchers, { id: restRuleSetId, name, dailyMaxPitches }) => {
        const currentLimits = uniq(pitchers.map(({ pitchLimit }) => pitchLimit));
        const isAccepted =
            dailyMaxPitches !== null &&
            currentLimits.some((limit) => limit !== dailyMaxPitches) &&
            (await confirm({
                title: `Set ${pitchers.length === 1 ? 'his pitch limit' : 'their pitch limits'} to ${dailyMaxPitches}?`,
                message: `${name} allows ${dailyMaxPitches} pitches a day.`,
                confirmLabel: `Use ${dailyMaxPitches}`,
                cancelLabel: `Keep ${currentLimits.length === 1 ? currentLimits[0] : 'their limits'}`,
            }));
        const pitcherIds = pitchers.map(({ id }) => id);
        dispatch(assignRuleSet({ pitcherIds, restRuleSetId, pitchLimit: isAccepted ? dailyMaxPitches : null }));
    };
}
