export * from './sequenceChanges';
export * from './sequenceQueries';
