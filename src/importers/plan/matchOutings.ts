import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import { findRecord, getOutingLog, type Database, type RecordContext } from '../../domain/database';
import { isGame, type OutingRecord } from '../../domain/model';
import { visitInBatches, type Task } from '../../domain/task';
import type { Outing, ResolvedNames, SourceOuting } from '../sources/ImportSource';
import { compareOutings, type OutingRelation } from './compareOutings';

export type OutingAction = 'add' | 'replace' | 'skip';

export interface OutingMatch {
    readonly source: SourceOuting;
    /** Names the opponent of a game or the pitcher of a bullpen. */
    readonly title: string;
    /** The records that `action` stores. */
    readonly outing: Outing;
    /** Null when no stored outing matches. */
    readonly relation: OutingRelation | null;
    /** The default comes first. */
    readonly allowedActions: readonly OutingAction[];
    readonly action: OutingAction;
}

function listAllowedActions(relation: OutingRelation | null, stored: Outing | undefined): [OutingAction, ...OutingAction[]] {
    if (!stored) return ['add', 'skip'];
    if (stored.record.status === 'active') return ['skip', 'add'];
    return relation === 'extended' || relation === 'sided' ? ['replace', 'skip', 'add'] : ['skip', 'replace', 'add'];
}

/** Keeps what the user entered on `stored` and the file does not have. */
function mergeRecords(stored: OutingRecord, incoming: OutingRecord): OutingRecord {
    if (!isGame(incoming))
        return isGame(stored) ? incoming : { ...stored, pitcherId: incoming.pitcherId, batterSide: incoming.batterSide };
    if (!isGame(stored)) return incoming;
    const { ourRuns, theirRuns } = incoming.ourRuns + incoming.theirRuns > 0 ? incoming : stored;
    const { lineupHitterIds, extraHitterIds } = incoming;
    return {
        ...stored,
        date: incoming.date,
        lineupHitterIds,
        extraHitterIds,
        ourRuns,
        theirRuns,
        notes: stored.notes || incoming.notes,
    };
}

/** Lists an outing's kind with each day on which it was played. */
function listDayKeys({ record, log }: Outing): string[] {
    const resumedDays = log.events.flatMap((event) => (event.kind === 'gameResumed' ? event.date : []));
    return [record.date, ...resumedDays].map((day) => `${isGame(record) ? 'game' : 'bullpen'} ${day}`);
}

/** Builds each outing and decides what to do with it. A stored outing is matched at most once, so a doubleheader stays two games. */
export function* matchOutings(
    database: Database,
    sources: readonly SourceOuting[],
    { names, actions }: { names: ResolvedNames; actions: ReadonlyMap<SourceOuting, OutingAction> },
    context: RecordContext
): Task<OutingMatch[]> {
    const storedOutings = [...database.games, ...database.bullpenSessions].map((record) => ({
        record,
        log: getOutingLog(database.outings, record.id),
    }));
    const storedById = new Map<string | undefined, Outing>(storedOutings.map((stored) => [stored.record.id, stored]));
    const storedByDay = groupBy(
        storedOutings.flatMap((stored) => listDayKeys(stored).map((dayKey) => ({ dayKey, stored }))),
        'dayKey'
    );
    const matchedOutings = new Set<Outing | undefined>();
    const matches: OutingMatch[] = [];
    yield* visitInBatches(sources, 1, (source) => {
        const sameIdOuting = storedById.get(source.id);
        const addition = source.buildOuting((!sameIdOuting && source.id) || context.createId(), names, context);
        const hasSameId = findRecord(database.games, source.id) !== undefined;
        const candidates =
            sameIdOuting && hasSameId ? [{ stored: sameIdOuting }] : listDayKeys(addition).flatMap((key) => storedByDay[key] ?? []);
        const comparisons = candidates
            .filter(({ stored }) => !matchedOutings.has(stored))
            .map(({ stored }) => ({ stored, relation: compareOutings(stored, addition, hasSameId) }))
            .filter(({ relation }) => relation !== null);
        const { stored, relation = null } = minBy(comparisons, (comparison) => Number(comparison.relation !== 'identical')) ?? {};
        matchedOutings.add(stored);
        const allowedActions = listAllowedActions(relation, stored);
        const action = allowedActions.find((allowedAction) => allowedAction === actions.get(source)) ?? allowedActions[0];
        const replacement = action === 'replace' && stored ? source.buildOuting(stored.record.id, names, context) : null;
        const outing =
            replacement && stored ? { ...replacement, record: mergeRecords(stored.record, replacement.record) } : addition;
        const title = isGame(outing.record) ? `vs ${outing.record.opponent}` : names.getPitcher(source.playerKeys[0] ?? '').name;
        matches.push({ source, title, outing, relation, allowedActions, action });
    });
    return matches;
}
