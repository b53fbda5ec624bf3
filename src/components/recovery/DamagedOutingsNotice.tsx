import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { formatQuantity } from '../../domain/labels';
import { useAppSelector, useDatabase } from '../../hooks/useStore';
import { Notice } from '../common';
import { findDamagedOuting } from './damagedOutings';

/** Renders nothing while every outing is readable. */
export function DamagedOutingsNotice(): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const outingIds = useAppSelector((state) => state.persistence.damagedOutingIds);
    const [outing, ...otherOutings] = outingIds.flatMap((outingId) => findDamagedOuting(database, outingId) ?? []);
    if (!outing) return null;
    const others = otherOutings.length > 0 ? ` and ${formatQuantity(otherOutings.length, 'other outing')}` : '';
    return (
        <Notice
            tone="warning"
            message={`The pitches of ${outing.description}${others} can’t be read. Rest days and reports leave them out.`}
            action={{ label: 'Review', onPress: () => router.push(outing.path), testID: 'damaged-outings-button' }}
            testID="damaged-outings-notice"
        />
    );
}
