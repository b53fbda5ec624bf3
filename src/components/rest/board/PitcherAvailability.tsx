import type { ReactNode } from 'react';
import { describeRestStatus, explainRestStatus, getRestStatus } from '../../../domain/rest';
import { Notice } from '../../common';
import { REST_LEVEL_STYLES } from '../restLevelStyles';
import { RuleSetSelectField } from '../RuleSetSelectField';
import { useAssignRuleSet } from '../useAssignRuleSet';
import { ProjectionCard } from './ProjectionCard';
import { RecentOutingsCard, type RecentOutingsCardProps } from './RecentOutingsCard';

/** One pitcher's status, projection, recent outings and rule set. */
export function PitcherAvailability(props: RecentOutingsCardProps): ReactNode {
    const { database, pitcher, today } = props;
    const assignRuleSet = useAssignRuleSet();
    const status = getRestStatus(database, pitcher.id, today);
    return (
        <>
            <Notice
                tone={REST_LEVEL_STYLES[status.level].tone}
                message={`${describeRestStatus(status)}.\n${explainRestStatus(status)}.`}
                testID="pitcher-rest-status"
            />
            <ProjectionCard key={today} database={database} pitcher={pitcher} today={today} />
            <RecentOutingsCard {...props} />
            <RuleSetSelectField
                value={pitcher.restRuleSetId}
                onChange={(_ruleSetId, ruleSet) => assignRuleSet([pitcher], ruleSet)}
            />
        </>
    );
}
