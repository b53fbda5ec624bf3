export * from './BaseDiamond';
export * from './CallRow';
export * from './PitchTiles';
export * from './PitchTypeRow';
export * from './ResultRow';
