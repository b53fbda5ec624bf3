import type { ReactNode } from 'react';
import { AppButton } from '../src/components/common';
import { useConfirm } from '../src/hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../src/hooks/useStore';
import { useToday } from '../src/hooks/useToday';
import { databaseReplaced } from '../src/state/changeActions';
import { generateDemoSeason } from './demo/demoSeason';

/** In this season no pitcher passes his limit. */
const DEMO_SEED = 11;

export function DemoSeasonButton(): ReactNode {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const today = useToday();
    const hasPlayers = useAppSelector((state) => state.pitchers.length + state.hitters.length > 0);

    async function loadDemoSeason(): Promise<void> {
        const question = {
            title: 'Load the demo season?',
            message: 'It replaces everything in this app.',
            confirmLabel: 'Replace',
        };
        if (!hasPlayers || (await confirm(question))) dispatch(databaseReplaced(generateDemoSeason({ today, seed: DEMO_SEED })));
    }

    return (
        <AppButton label="Load demo season" mode="text" icon="flask-outline" onPress={loadDemoSeason} testID="demo-season-button" />
    );
}
