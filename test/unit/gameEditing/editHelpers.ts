import { formatCount } from '../../../src/domain/count';
import type { Database } from '../../../src/domain/database';
import { applyGameEdits, listLogProblems, type GameEdit } from '../../../src/domain/gameEditing';
import { parseBackup, serializeBackup } from '../../../src/storage/backup';
import type { GameBuilder } from '../../builders/GameBuilder';
import { createTestContext, TEST_NOW } from '../../builders/records';

/** Applies `edits` as one action and returns its undo record. */
export function applyEdits(builder: GameBuilder, ...edits: readonly GameEdit[]) {
    const changes = applyGameEdits(builder.database, { gameId: builder.gameId, edits, label: 'Edit' }, createTestContext());
    builder.applyChanges(changes);
    return changes.record;
}

export function listProblemMessages(builder: GameBuilder) {
    return listLogProblems(builder.replay).map(({ message }) => message);
}

export function applyFix(builder: GameBuilder, label: string) {
    const fixes = listLogProblems(builder.replay).flatMap((problem) => problem.fixes);
    const fix = fixes.find((item) => item.label === label);
    if (!fix) throw new Error(`No fix has label "${label}". Labels: ${fixes.map((item) => item.label).join(', ')}.`);
    return applyEdits(builder, ...fix.edits);
}

export function listCounts(builder: GameBuilder) {
    return builder.log.pitches.map(formatCount);
}

/** Expects that a backup of `database` imports, and holds the same records afterwards. */
export async function expectValidBackup(database: Database) {
    const text = serializeBackup(database, TEST_NOW.toISOString());
    const backup = await parseBackup(text);
    expect(JSON.parse(serializeBackup(backup.database, backup.exportedAt))).toEqual(JSON.parse(text));
}
