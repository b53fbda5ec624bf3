import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveBullpenScreen } from '../../../src/components/bullpen/live/LiveBullpenScreen';
import { BullpenRoute } from '../../../src/components/routing/BullpenRoute';

export default function LiveBullpenRoute(): ReactNode {
    return (
        <BullpenRoute
            renderScreen={(session) =>
                session.status === 'final' ? (
                    <Redirect href={`/bullpen/${session.id}/summary`} />
                ) : (
                    <LiveBullpenScreen session={session} />
                )
            }
        />
    );
}
