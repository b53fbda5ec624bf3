import get from 'lodash/get';
import lowerCase from 'lodash/lowerCase';
import type { z } from 'zod';
import { quoteValue } from './describeRecord';

/** The first fault of a backup file. `message` is shown to the user. */
export class BackupError extends Error {}

const FIELD_LABELS: Record<string, string> = {
    paId: 'plate appearance',
    seq: 'number',
    type: 'pitch type',
    throws: 'throwing arm',
    bats: 'batting side',
    balls: 'ball count',
    strikes: 'strike count',
    outs: 'number of outs',
    outsStart: 'number of outs',
    runners: 'runner code',
    x: 'field location',
    y: 'field location',
    ourRuns: 'score',
    theirRuns: 'score',
    lineupHitterIds: 'lineup',
    extraHitterIds: 'lineup',
    restRules: 'list of rest rules',
    minPitches: 'pitch count of a rest rule',
    restDays: 'number of rest days',
    createdAt: 'time of entry',
    updatedAt: 'time of the last edit',
    exportedAt: 'export date',
};

const TYPE_LABELS: Record<string, string> = {
    string: 'text',
    number: 'a number',
    int: 'a whole number',
    boolean: 'true or false',
    array: 'a list',
};

const LIMIT_UNITS: Record<string, string> = { string: ' characters long', array: ' entries long' };

function describeRequirement(issue: z.core.$ZodIssue): string | undefined {
    switch (issue.code) {
        case 'too_big':
            return `at most ${issue.maximum}${LIMIT_UNITS[issue.origin] ?? ''}`;
        case 'too_small':
            return `at least ${issue.minimum}${LIMIT_UNITS[issue.origin] ?? ''}`;
        case 'invalid_value':
            return typeof issue.values[0] === 'number'
                ? `a number from ${issue.values[0]} to ${String(issue.values.at(-1))}`
                : `one of ${issue.values.join(', ')}`;
        case 'invalid_type':
            return TYPE_LABELS[issue.expected];
        case 'invalid_format':
            return issue.format === 'date' ? 'a real day, written like 2027-04-30' : undefined;
        default:
            return undefined;
    }
}

function describeIssue(record: unknown, issue: z.core.$ZodIssue): string {
    const fieldName = issue.path.findLast((segment) => typeof segment === 'string');
    if (fieldName === undefined) return 'it can’t be read';
    const field = `the ${FIELD_LABELS[fieldName] ?? lowerCase(fieldName.replace(/Id$/, ''))}`;
    const value: unknown = get(record, issue.path);
    if (value === undefined || value === null) return `${field} is missing`;
    if (issue.code === 'too_small' && issue.minimum === 1 && issue.origin in LIMIT_UNITS) return `${field} is empty`;
    const requirement = describeRequirement(issue);
    if (typeof value === 'object') return requirement ? `${field} must be ${requirement}` : `${field} isn’t valid`;
    return `${field} is ${quoteValue(value)}, ${requirement ? `but must be ${requirement}` : 'which isn’t valid'}`;
}

/** Words the first of the `issues` that a schema found in `record`, which `subject` names. */
export function createSchemaError(subject: string, record: unknown, [issue]: readonly z.core.$ZodIssue[]): BackupError {
    return new BackupError(`${subject}: ${issue ? describeIssue(record, issue) : 'it can’t be read'}.`);
}
