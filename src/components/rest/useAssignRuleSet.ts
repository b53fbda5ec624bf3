import type { Pitcher } from '../../domain/model';
import type { RuleSet } from '../../domain/rest';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch } from '../../hooks/useStore';
import { assignRuleSet } from '../../state/rest/restThunks';

/** Returns a function that gives `pitcher` a rule set, and offers its daily maximum as his pitch limit. */
export function useAssignRuleSet(): (pitcher: Pitcher, ruleSet: RuleSet) => Promise<void> {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    return async ({ id, name, pitchLimit }, ruleSet) => {
        const offeredLimit = ruleSet.dailyMaxPitches ?? pitchLimit;
        const isAccepted =
            offeredLimit !== pitchLimit &&
            (await confirm({
                title: `Set his pitch limit to ${offeredLimit}?`,
                message: `${ruleSet.name} allows ${offeredLimit} pitches a day. ${name}'s limit is ${pitchLimit}.`,
                confirmLabel: `Use ${offeredLimit}`,
                cancelLabel: `Keep ${pitchLimit}`,
            }));
        dispatch(assignRuleSet({ id, restRuleSetId: ruleSet.id, pitchLimit: isAccepted ? offeredLimit : pitchLimit }));
    };
}
