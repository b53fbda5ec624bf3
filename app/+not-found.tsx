import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../src/components/common';

export default function NotFoundRoute(): ReactNode {
    return <MissingRecordScreen recordLabel="page" />;
}
