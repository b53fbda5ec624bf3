export * from './changeSet';
export * from './collections';
export * from './database';
export * from './outingTable';
