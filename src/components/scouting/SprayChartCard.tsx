import { Fragment, type ReactNode } from 'react';
import type { ChartedAppearance } from '../../domain/game';
import { groupAppearancesBySide, listFieldMarkers } from '../../domain/scouting';
import { AppText, SectionCard } from '../common';
import { SprayChart } from '../field/SprayChart';
import { SideHeading } from '../zone';

interface SprayChartCardProps {
    appearances: readonly ChartedAppearance[];
}

export function SprayChartCard({ appearances }: SprayChartCardProps): ReactNode {
    const sideGroups = groupAppearancesBySide(appearances.filter(({ appearance }) => appearance.fieldLocation));
    return (
        <SectionCard title="Spray chart" testID="spray-card">
            {sideGroups.length === 0 && (
                <AppText tone="muted">When he puts a ball in play, tap the field to mark where it went. It shows here.</AppText>
            )}
            {sideGroups.map((group) => (
                <Fragment key={group.side}>
                    {sideGroups.length > 1 && <SideHeading side={group.side} />}
                    <SprayChart markers={listFieldMarkers(group.appearances)} batterSide={group.side} />
                </Fragment>
            ))}
        </SectionCard>
    );
}
