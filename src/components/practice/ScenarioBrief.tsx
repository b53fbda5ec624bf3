import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { describeBats, formatPitchCall, PITCH_TYPE_PLURALS } from '../../domain/labels';
import type { PracticeScenario, Side } from '../../domain/model';
import { formatZone, isChaseZone, ZONE_DIRECTIONS } from '../../domain/zones';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText } from '../common';
import { SituationPanel } from '../pitch';

interface ScenarioBriefProps {
    scenario: PracticeScenario;
    pitcherThrows: Side;
}

/** In a shorter window, body text would push the bottom of the zone panel under the footer. */
const MIN_BODY_TEXT_HEIGHT = 720;

/** The game situation and the hitter's profile. */
export function ScenarioBrief({ scenario, pitcherThrows }: ScenarioBriefProps): ReactNode {
    const { hitterBats, hitterWeakTypes, hitterWeakZones, previousPitches } = scenario;
    const hasWeakness = hitterWeakTypes.length + hitterWeakZones.length > 0;
    const [chaseZones, innerZones] = partition(hitterWeakZones, isChaseZone);
    const variant = useWindowDimensions().height < MIN_BODY_TEXT_HEIGHT ? 'small' : 'body';
    const facts = {
        Hitter: `${describeBats(hitterBats).toLowerCase()} vs ${pitcherThrows}HP${hasWeakness ? '' : ', no known weakness'}`,
        'Struggles with': hitterWeakTypes.map((type) => PITCH_TYPE_PLURALS[type]).join(', '),
        'Weak in the zone': innerZones.map(formatZone).join(', '),
        'Chases off the plate': chaseZones.map((zone) => ZONE_DIRECTIONS[zone]).join(', '),
        'Just saw': previousPitches.map(formatPitchCall).join(', then ').toLowerCase(),
    };
    return (
        <SituationPanel situation={scenario}>
            {Object.entries(facts)
                .filter(([, text]) => text !== '')
                .map(([label, text]) => (
                    <AppText key={label} variant={variant} color={SCOREBOARD_COLORS.text}>
                        <AppText variant={variant} weight="bold" color={SCOREBOARD_COLORS.text}>
                            {label}:
                        </AppText>{' '}
                        {text}
                    </AppText>
                ))}
        </SituationPanel>
    );
}
