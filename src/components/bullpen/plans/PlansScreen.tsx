import { useMemo, useState, type ReactNode } from 'react';
import { BUILT_IN_PLANS, type PlanDraft, type PlanTemplate } from '../../../domain/bullpen';
import { formatQuantity } from '../../../domain/labels';
import { sortByName } from '../../../domain/players';
import { useDatabase } from '../../../hooks/useStore';
import { CardList, type CardGroup } from '../../cardList';
import { Screen } from '../../common';
import { NewPlanSheet } from './NewPlanSheet';
import { PlanCard } from './PlanCard';
import { PlanDetailSheet } from './PlanDetailSheet';
import { PlanFormSheet } from './PlanFormSheet';

type OpenSheet = { kind: 'new' } | { kind: 'detail'; plan: PlanTemplate } | { kind: 'form'; draft: PlanDraft };

export function PlansScreen(): ReactNode {
    const { bullpenPlans } = useDatabase();
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const groups = useMemo((): CardGroup<PlanTemplate>[] => {
        const builtInGroup = { title: 'Built in', items: BUILT_IN_PLANS };
        return bullpenPlans.length > 0 ? [{ title: 'Your plans', items: sortByName(bullpenPlans) }, builtInGroup] : [builtInGroup];
    }, [bullpenPlans]);
    const openForm = (draft: PlanDraft): void => setSheet({ kind: 'form', draft });
    const closeSheet = (): void => setSheet(null);
    return (
        <Screen
            title="Bullpen Plans"
            scrolls={false}
            fab={{ icon: 'plus', label: 'New plan', onPress: () => setSheet({ kind: 'new' }), testID: 'new-plan-button' }}
        >
            <CardList
                groups={groups}
                hasFab
                describeGroup={({ items }) => formatQuantity(items.length, 'plan')}
                renderCard={(plan: PlanTemplate) => <PlanCard plan={plan} onPress={() => setSheet({ kind: 'detail', plan })} />}
            />
            {sheet?.kind === 'new' && <NewPlanSheet onCreate={openForm} onClose={closeSheet} />}
            {sheet?.kind === 'detail' && <PlanDetailSheet plan={sheet.plan} onEdit={openForm} onClose={closeSheet} />}
            {sheet?.kind === 'form' && <PlanFormSheet draft={sheet.draft} onClose={closeSheet} />}
        </Screen>
    );
}
