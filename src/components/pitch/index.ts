export * from './BaseDiamond';
export * from './CallRow';
export * from './PitchTiles';
export * from './PitchTypeRow';
export * from './PlayButtons';
export * from './ResultRow';
export * from './VelocitySheet';
