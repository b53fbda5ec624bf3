import type { ReactNode } from 'react';
import { BackupCard } from '../../src/components/backup/BackupCard';
import { Columns, Screen } from '../../src/components/common';
import { AboutCard } from '../../src/components/settings/AboutCard';
import { DataCard } from '../../src/components/settings/DataCard';
import { DisplayCard } from '../../src/components/settings/DisplayCard';
import { WorkloadCard } from '../../src/components/settings/WorkloadCard';
import { FooterSlot } from '../../src/components/shell/FooterSlot';

export default function SettingsRoute(): ReactNode {
    return (
        <Screen title="Settings" isTabRoot width="wide">
            <Columns
                first={
                    <>
                        <BackupCard />
                        <DisplayCard />
                    </>
                }
                second={
                    <>
                        <WorkloadCard />
                        <DataCard />
                        <AboutCard />
                    </>
                }
            />
            <FooterSlot />
        </Screen>
    );
}
