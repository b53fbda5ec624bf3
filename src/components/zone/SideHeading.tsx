import type { ReactNode } from 'react';
import { formatBattingSide } from '../../domain/labels';
import type { Side } from '../../domain/model';
import { AppText } from '../common';

interface SideHeadingProps {
    side: Side;
}

/** Names the batting side above a picture whose orientation depends on it. */
export function SideHeading({ side }: SideHeadingProps): ReactNode {
    return (
        <AppText variant="label" tone="muted" align="center">
            {formatBattingSide(side)}
        </AppText>
    );
}
