import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface MissingRecordScreenProps {
    /** What the link pointed to, in lower case: "game", "pitcher". */
    recordLabel: string;
}

export function MissingRecordScreen({ recordLabel }: MissingRecordScreenProps): ReactNode {
    const router = useRouter();
    return (
        <Screen title="Not Found">
            <EmptyState
                icon="magnify-close"
                title={`This ${recordLabel} isn’t here`}
                message="It may have been deleted, or the link is out of date."
                action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
            />
        </Screen>
    );
}
