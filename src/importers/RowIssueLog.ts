const MAX_LISTED_ROW_COUNT = 5;

/** One cause for which rows were skipped, or were imported with a value missing or filled in. */
export interface RowIssue {
    /** An `excluded` row is not meant to be imported; a `skipped` one cannot be. */
    readonly effect: 'excluded' | 'skipped' | 'adjusted';
    /** Shown to the user. */
    readonly reason: string;
    readonly rowCount: number;
    /** The first affected rows, numbered as in a spreadsheet. */
    readonly rowNumbers: readonly number[];
}

/** Collects affected rows by reason. */
export class RowIssueLog {
    private readonly issuesByReason = new Map<string, RowIssue>();

    addRow(effect: RowIssue['effect'], reason: string, rowNumber: number): void {
        const { rowCount = 0, rowNumbers = [] } = this.issuesByReason.get(reason) ?? {};
        this.issuesByReason.set(reason, {
            effect,
            reason,
            rowCount: rowCount + 1,
            rowNumbers: rowCount < MAX_LISTED_ROW_COUNT ? [...rowNumbers, rowNumber] : rowNumbers,
        });
    }

    listIssues(): RowIssue[] {
        return [...this.issuesByReason.values()];
    }
}
