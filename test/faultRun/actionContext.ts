import type { Database } from '../../src/domain/database';
import type { CalendarDay } from '../../src/domain/model';
import type { RandomSource } from '../../src/domain/random';
import type { AppliedImport } from '../../src/importers/plan/undoImport';
import type { AppStore } from '../../src/state/store';
import type { TestServices } from '../fakes/testServices';

/** Thrown by `ActionContext.pickItem` when the action has nothing to act on. */
export class UnavailableActionError extends Error {}

export interface ActionContext {
    readonly database: Database;
    readonly store: AppStore;
    readonly dispatch: AppStore['dispatch'];
    readonly services: TestServices;
    readonly today: CalendarDay;
    readonly random: RandomSource;
    readonly pickItem: <const Item>(items: readonly Item[]) => Item;
    /** Files that earlier actions shared. They survive a restart. */
    readonly files: { readonly backups: string[]; readonly transfers: string[] };
    /** The imports that can still be undone. A restart clears them. */
    readonly appliedImports: AppliedImport[];
    /** The storage's contents when everything was last shown as saved. */
    readonly savedItems: ReadonlyMap<string, string>;
    /** Declares the target of a replacement. A kill can leave it stored although the action fails and never shows it. */
    readonly acceptState: (database: Database) => void;
}

/** Each action dispatches one real thunk with input that a screen could send, and is chosen in proportion to its weight. */
export type WeightedActions = Record<string, readonly [weight: number, runAction: (context: ActionContext) => unknown]>;

export const PLAYER_NAMES = ['Sam Lee', 'José Peña', '=1+1', "<b>O'Neil & Sons", '大谷 ⚾🙂', 'W'.repeat(40), 'Ty Cobb'];
export const TEAM_NAMES = ['Owls', 'Elks', 'Cedar Falls "Hawks"'];
