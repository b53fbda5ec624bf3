export * from './defaultPitcher';
export * from './gameLists';
export * from './gameSetup';
export * from './hitterChanges';
export * from './lineups';
export * from './pitcherChanges';
export * from './playerLists';
export * from './teams';
