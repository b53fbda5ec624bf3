import { useMemo, useState, type ReactNode } from 'react';
import { findRecord } from '../../../domain/database';
import { useShareExport } from '../../../hooks/useShareExport';
import { useDatabase } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { buildDugoutCardPdf, getDugoutLineup } from '../../../reports/dugout';
import { AppButton, AppText, Columns, Screen, SectionCard, SwitchRow } from '../../common';
import { PickerField } from '../../form';
import { PitcherSelectField } from '../../rest/PitcherSelectField';
import { LineupChecklist } from './LineupChecklist';

export type DugoutCardParams = { team?: string; pitcherId?: string };

interface DugoutCardFormProps {
    teamNames: readonly string[];
    teamName: string;
    pitcherId: string | null;
    onChange: (params: DugoutCardParams) => void;
}

export function DugoutCardForm({ teamNames, teamName, pitcherId, onChange }: DugoutCardFormProps): ReactNode {
    const database = useDatabase();
    const today = useToday();
    const { sharePdf, isSharing } = useShareExport();
    const [includesNotes, setIncludesNotes] = useState(false);
    const [editedOrder, setEditedOrder] = useState<{ teamName: string; hitterIds: string[] } | null>(null);
    const { candidates, defaultHitterIds } = useMemo(() => getDugoutLineup(database, teamName), [database, teamName]);
    const hitterIds =
        editedOrder?.teamName === teamName ? editedOrder.hitterIds.filter((id) => findRecord(candidates, id)) : defaultHitterIds;
    return (
        <Screen
            title="Dugout Card"
            width="wide"
            footer={
                <AppButton
                    label={hitterIds.length > 0 ? 'Export PDF' : 'Pick at least one hitter'}
                    icon="export-variant"
                    isBusy={isSharing}
                    disabled={hitterIds.length === 0}
                    onPress={() =>
                        void sharePdf(() => buildDugoutCardPdf(database, { teamName, hitterIds, pitcherId, includesNotes, today }))
                    }
                    testID="share-dugout-card-button"
                />
            }
        >
            <Columns
                first={
                    <SectionCard>
                        <AppText tone="muted">
                            {'One page with each hitter’s weak zones, top tendency, first pitch and put-away pitch.'}
                        </AppText>
                        <PickerField
                            label="Opponent"
                            value={teamName}
                            options={teamNames.map((name) => ({ id: name, title: name }))}
                            selectedId={teamName}
                            onChange={(team) => onChange({ team })}
                            testID="opponent-select"
                        />
                        <PitcherSelectField
                            label="Pitcher"
                            pitcherId={pitcherId}
                            placeholder="A typical right-hander"
                            onChange={(id) => onChange({ pitcherId: id })}
                        />
                        <SwitchRow
                            title="Print my notes"
                            description="The latest note on each hitter"
                            value={includesNotes}
                            onChange={setIncludesNotes}
                        />
                    </SectionCard>
                }
                second={
                    <LineupChecklist
                        candidates={candidates}
                        hitterIds={hitterIds}
                        onChange={(ids) => setEditedOrder({ teamName, hitterIds: ids })}
                    />
                }
            />
        </Screen>
    );
}
