import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportScreen } from '../src/components/import/ImportScreen';

export default function ImportRoute(): ReactNode {
    const params = useLocalSearchParams<{ as?: string }>();
    return <ImportScreen initialRole={params.as === 'hitters' ? 'hitter' : 'pitcher'} />;
}
