export type { PitchRow } from './rows/PitchRow';
export { readPitchRows } from './rows/readPitchRows';
