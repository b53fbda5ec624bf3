import partition from 'lodash/partition';
import { memo, type ReactNode } from 'react';
import { Columns } from '../common';
import { ConventionsCard } from './ConventionsCard';
import { HandsCard } from './HandsCard';
import { IssuesCard } from './IssuesCard';
import { MappingCard } from './MappingCard';
import { OpponentsCard } from './OpponentsCard';
import { OutingsCard } from './OutingsCard';
import { PlayersCard } from './PlayersCard';
import type { PreviewProps } from './previewProps';
import { RosterRoleCard } from './RosterRoleCard';
import { SummaryCard } from './SummaryCard';
import { TeamCard } from './TeamCard';

/** Memoised, because its parent renders on every progress report. */
export const PreviewCards = memo(function PreviewCards(props: PreviewProps): ReactNode {
    const { preview, choices, onChange } = props;
    const { reading, roster } = preview;
    const [adjustedIssues, skippedIssues] = partition(preview.issues, ({ effect }) => effect === 'adjusted');
    return (
        <Columns
            first={
                <>
                    <TeamCard {...props} />
                    <RosterRoleCard {...props} />
                    {roster && <OpponentsCard {...props} />}
                    {preview.openQuestion !== 'columns' && <ConventionsCard {...props} />}
                    <SummaryCard preview={preview} />
                    {reading && (
                        <MappingCard
                            reading={reading}
                            mapping={choices.mapping ?? reading.mapping}
                            onChange={(mapping) => onChange({ mapping })}
                        />
                    )}
                    <HandsCard {...props} role="hitter" />
                    <HandsCard {...props} role="pitcher" />
                </>
            }
            second={
                <>
                    <PlayersCard {...props} role="pitcher" />
                    <OutingsCard {...props} />
                    {!roster && <OpponentsCard {...props} />}
                    <PlayersCard {...props} role="hitter" />
                    <IssuesCard title="Skipped" issues={skippedIssues} testID="import-skipped-rows" />
                    <IssuesCard title="Imported with gaps" issues={adjustedIssues} testID="import-adjusted-rows" />
                </>
            }
        />
    );
});
