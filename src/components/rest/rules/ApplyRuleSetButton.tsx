import { useState, type ReactNode } from 'react';
import { formatQuantity } from '../../../domain/labels';
import type { Pitcher } from '../../../domain/model';
import { listActivePitchers } from '../../../domain/players';
import type { RuleSet } from '../../../domain/rest';
import { filterTeamPitchers, listPitcherTeamNames } from '../../../domain/roster';
import { useConfirm } from '../../../hooks/useConfirm';
import { useDatabase } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { AppButton, Notice, PickerSheet } from '../../common';
import { useAssignRuleSet } from '../useAssignRuleSet';

interface ApplyRuleSetButtonProps {
    ruleSet: RuleSet;
}

function describePitchers(pitchers: readonly Pitcher[]): string {
    return (pitchers.length === 1 && pitchers[0]?.name) || formatQuantity(pitchers.length, 'pitcher');
}

/** Assigns `ruleSet` to every active pitcher, or to one of their teams. A notice replaces it when all of them have it. */
export function ApplyRuleSetButton({ ruleSet }: ApplyRuleSetButtonProps): ReactNode {
    const activePitchers = listActivePitchers(useDatabase().pitchers);
    const assignRuleSet = useAssignRuleSet();
    const confirm = useConfirm();
    const showToast = useToast();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const rosterText = activePitchers.length > 1 ? 'all pitchers' : describePitchers(activePitchers);
    if (activePitchers.length === 0) return null;
    if (activePitchers.every(({ restRuleSetId }) => restRuleSetId === ruleSet.id)) {
        return <Notice tone="success" message={`In use for ${rosterText}`} />;
    }
    const teamNames = listPitcherTeamNames({ pitchers: activePitchers }).filter(
        (teamName) => filterTeamPitchers(activePitchers, teamName).length < activePitchers.length
    );
    const hasTeams = teamNames.length > 0;

    async function assignToTeam(teamName: string): Promise<void> {
        const pitchers = filterTeamPitchers(activePitchers, teamName);
        const overwrittenPitchers = pitchers.filter(({ restRuleSetId }) => restRuleSetId !== null && restRuleSetId !== ruleSet.id);
        const isAccepted =
            overwrittenPitchers.length === 0 ||
            (await confirm({
                title: `Switch to ${ruleSet.name}?`,
                message: `This replaces the rules that you chose for ${describePitchers(overwrittenPitchers)}.`,
                confirmLabel: 'Switch rules',
            }));
        if (!isAccepted) return;
        await assignRuleSet(pitchers, ruleSet);
        showToast({ message: `Using ${ruleSet.name} for ${describePitchers(pitchers)}` });
    }

    return (
        <>
            <AppButton
                label={hasTeams ? 'Use for a team' : `Use for ${rosterText}`}
                icon="account-check-outline"
                mode="contained-tonal"
                onPress={() => (hasTeams ? setIsPickerOpen(true) : assignToTeam(''))}
                testID="apply-rule-set-button"
            />
            {isPickerOpen && (
                <PickerSheet
                    title="Use for which team?"
                    subtitle={ruleSet.name}
                    options={[...teamNames, ''].map((teamName) => ({
                        id: teamName,
                        title: teamName || 'All teams',
                        description: describePitchers(filterTeamPitchers(activePitchers, teamName)),
                    }))}
                    onSelect={assignToTeam}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
