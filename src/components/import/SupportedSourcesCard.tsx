import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow, SectionCard } from '../common';

export function SupportedSourcesCard(): ReactNode {
    return (
        <SectionCard title="What you can import">
            <View>
                <DetailRow icon="radar" title="Tracking devices" description="TrackMan, Yakkertech, Rapsodo, Statcast" />
                <DetailRow icon="table-large" title="Your own pitch chart" description="Any CSV with one row for each pitch" />
                <DetailRow
                    icon="account-group-outline"
                    title="Rosters"
                    description="A list, a CSV or GameChanger’s season export"
                />
                <DetailRow
                    icon="cellphone-arrow-down"
                    title="Another phone"
                    description="A game or an opponent sent from Moundside"
                />
            </View>
        </SectionCard>
    );
}
