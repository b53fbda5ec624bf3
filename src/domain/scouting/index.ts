export * from './fieldGeometry';
export * from './liveScouting';
export * from './notes';
export { tallyPitches, type PitchTally } from './pitchTallies';
export * from './tendencies';
export * from './tendencyText';
