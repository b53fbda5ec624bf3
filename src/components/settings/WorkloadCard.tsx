import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import { pitchLimitSchema, type RestRule } from '../../domain/model';
import { listRestRanges } from '../../domain/rest';
import { useSetting } from '../../hooks/useSetting';
import { AppText, ListRow, SectionCard, Stepper } from '../common';

const PITCH_LIMIT_STEP = 5;

/** Formats "21–35: 1 day · 36–50: 2 days". A line never breaks inside a tier. */
function summarizeRestRules(restRules: readonly RestRule[]): string {
    const tiers = listRestRanges(restRules)
        .filter(({ restDays }) => restDays > 0)
        .map(({ label, restDays }) =>
            `${label}: ${formatQuantity(restDays, 'day')}`.replaceAll(' ', '\u00a0').replace('–', '–\u2060')
        );
    return tiers.join(' · ') || 'No rest days';
}

export function WorkloadCard(): ReactNode {
    const router = useRouter();
    const pitchLimit = useSetting('defaultPitchLimit');
    const restRules = useSetting('restRules').value;
    return (
        <SectionCard title="Arm care">
            <Stepper
                label="Default pitch limit"
                min={Number(pitchLimitSchema.minValue)}
                max={Number(pitchLimitSchema.maxValue)}
                step={PITCH_LIMIT_STEP}
                testID="default-pitch-limit"
                {...pitchLimit}
            />
            <AppText variant="small" tone="muted">
                New pitchers start with this limit. Change a pitcher’s own limit in Roster.
            </AppText>
            <ListRow
                icon="calendar-clock-outline"
                title="Rest rules"
                description={summarizeRestRules(restRules)}
                onPress={() => router.push('/rest-rules')}
                testID="rest-rules-button"
            />
        </SectionCard>
    );
}
