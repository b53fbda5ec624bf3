import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../domain/labels';
import type { RowIssue } from '../../importers/RowIssueLog';
import { DetailRow, StatusChip } from '../common';
import { ListCard } from './ListCard';

interface IssuesCardProps {
    title: string;
    issues: readonly RowIssue[];
    testID: string;
}

function describeRows({ rowCount, rowNumbers }: RowIssue): string {
    const numbersText = [...rowNumbers].sort((first, second) => first - second).join(', ');
    return `${rowCount === 1 ? 'Row' : 'Rows'} ${numbersText}${rowCount > rowNumbers.length ? ' and more' : ''}`;
}

export function IssuesCard({ issues, ...cardProps }: IssuesCardProps): ReactNode {
    return (
        <ListCard
            {...cardProps}
            items={issues}
            renderItem={(issue) => (
                <DetailRow title={issue.reason} description={describeRows(issue)}>
                    <View>
                        <StatusChip label={formatQuantity(issue.rowCount, 'row')} />
                    </View>
                </DetailRow>
            )}
        />
    );
}
