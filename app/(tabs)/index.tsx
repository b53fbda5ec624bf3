import type { ReactNode } from 'react';
import { Screen } from '../../src/components/common';
import { Dashboard } from '../../src/components/home/Dashboard';
import { Welcome } from '../../src/components/home/Welcome';
import { FooterSlot } from '../../src/components/shell/FooterSlot';
import { useDatabase } from '../../src/hooks/useStore';

export default function HomeRoute(): ReactNode {
    const { pitchers, games } = useDatabase();
    return (
        <Screen title="Moundside" isTabRoot width="wide">
            {pitchers.length === 0 && games.length === 0 ? <Welcome /> : <Dashboard />}
            <FooterSlot />
        </Screen>
    );
}
