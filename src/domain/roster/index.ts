export * from './hitterChanges';
export * from './lineups';
export * from './pitcherChanges';
export * from './teams';
