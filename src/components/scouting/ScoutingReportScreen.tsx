import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import type { Hitter } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { listHitterAppearances } from '../../domain/statistics';
import { useDatabase } from '../../hooks/useStore';
import { describeHitterProfile } from '../../reports/hitter';
import { Notice, Screen, type IconActionProps } from '../common';
import { MergeHitterSheet } from '../playerRemoval/MergeHitterSheet';
import { HitterFormSheet } from '../roster/HitterFormSheet';
import { SequencesCard } from '../sequences/SequencesCard';
import { HitterMenuSheet } from './HitterMenuSheet';
import { HitterNotesCard } from './HitterNotesCard';
import { ScoutingReport } from './ScoutingReport';

interface ScoutingReportScreenProps {
    hitter: Hitter;
}

export function ScoutingReportScreen({ hitter }: ScoutingReportScreenProps): ReactNode {
    const { id } = hitter;
    const router = useRouter();
    const database = useDatabase();
    const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'merge' | null>(null);
    const appearances = useMemo(() => listHitterAppearances(database, id), [database, id]);
    const closeSheet = (): void => setOpenSheet(null);
    const exportAction: IconActionProps = {
        icon: 'export-variant',
        label: 'Export',
        onPress: () => router.push({ pathname: '/export', params: { report: 'hitter', id } }),
        testID: 'export-button',
    };
    return (
        <Screen
            title={formatPlayerName(hitter)}
            subtitle={describeHitterProfile(hitter)}
            actions={[{ icon: 'dots-vertical', label: 'Hitter menu', onPress: () => setOpenSheet('menu'), testID: 'menu-button' }]}
            fab={exportAction}
            scrolls={appearances.length === 0}
        >
            {appearances.length > 0 ? (
                <ScoutingReport hitter={hitter} appearances={appearances} />
            ) : (
                <>
                    <Notice message="You haven’t charted him yet. His scouting report fills in once he bats in a game." />
                    <HitterNotesCard hitter={hitter} />
                    {database.pitchSequences.some(({ hitterId }) => hitterId === id) && <SequencesCard hitterId={id} />}
                </>
            )}
            {openSheet === 'menu' && (
                <HitterMenuSheet
                    hitter={hitter}
                    onEdit={() => setOpenSheet('edit')}
                    onMerge={() => setOpenSheet('merge')}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'edit' && <HitterFormSheet hitter={hitter} onClose={closeSheet} />}
            {openSheet === 'merge' && (
                <MergeHitterSheet hitterId={id} onMerged={(keptId) => router.setParams({ id: keptId })} onClose={closeSheet} />
            )}
        </Screen>
    );
}
