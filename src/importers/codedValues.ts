import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { PLAY_LABELS } from '../domain/game';
import { OUTCOME_LABELS, PITCH_TYPE_LABELS, RESULT_LABELS } from '../domain/labels';
import { EMPTY_FILE_MAPPING, type FileMapping } from '../domain/model';
import { quoteCell, toKey } from './csv/cells';
import { CODED_FIELDS, type CodedField, type TableConventions } from './rows/conventions';
import { createCallReaders } from './rows/readCalls';

/** The meanings that the user can give to a value of each field, with their labels. */
export const MEANING_OPTIONS: Record<CodedField, Record<string, string>> = {
    type: PITCH_TYPE_LABELS,
    result: RESULT_LABELS,
    outcome: OUTCOME_LABELS,
};

const MEANING_LABELS = {
    ...PITCH_TYPE_LABELS,
    ...RESULT_LABELS,
    ...PLAY_LABELS,
    automaticBall: 'Automatic ball',
    automaticStrike: 'Automatic strike',
};

/** One text that occurs in a coded column. */
export interface CodedValue {
    readonly field: CodedField;
    readonly text: string;
    readonly label: string;
    readonly rowCount: number;
    readonly meaning: { readonly id: string; readonly label: string } | null;
}

/** Lists the values that the vocabulary lacks first. The order does not depend on `mapping`, so an edit moves no row. */
export function listCodedValues({ valueCounts }: TableConventions, mapping: FileMapping): CodedValue[] {
    const readers = createCallReaders(mapping, valueCounts);
    const defaultReaders = createCallReaders(EMPTY_FILE_MAPPING, valueCounts);
    const values = CODED_FIELDS.flatMap((field) =>
        Object.values(groupBy([...valueCounts[field]], ([text]) => toKey(text))).map((spellings) => {
            const text = spellings[0]?.[0] ?? '';
            const id = readers[field](text);
            return {
                field,
                text,
                label: text === '' ? 'An empty cell' : quoteCell(text),
                rowCount: sumBy(spellings, ([, count]) => count),
                meaning: id && { id, label: MEANING_LABELS[id] },
            };
        })
    );
    return sortBy(values, ({ field, text }) => defaultReaders[field](text) !== null);
}

/** `meaningId` is a key of `MEANING_OPTIONS[field]`. */
export function assignMeaning(mapping: FileMapping, { field, text }: CodedValue, meaningId: string): FileMapping {
    const tableName = `${field}s` as const;
    return { ...mapping, [tableName]: { ...mapping[tableName], [toKey(text)]: meaningId } };
}
