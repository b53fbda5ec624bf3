import type { ReactNode } from 'react';
import type { PracticeScenario } from '../../domain/model';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText, Touchable } from '../common';
import { SituationPanel } from '../pitch';

interface NextScenarioCardProps {
    scenario: PracticeScenario;
    onPress: () => void;
}

export function NextScenarioCard({ scenario, onPress }: NextScenarioCardProps): ReactNode {
    return (
        <Touchable label={null} onPress={() => onPress()} testID="next-scenario-card">
            <SituationPanel situation={scenario} actionLabel="Start">
                <AppText variant="small" color={SCOREBOARD_COLORS.mutedText}>
                    Up next
                </AppText>
                <AppText variant="title" color={SCOREBOARD_COLORS.text}>
                    {scenario.title}
                </AppText>
            </SituationPanel>
        </Touchable>
    );
}
