export * from './mergeCandidates';
export * from './removalSummary';
export * from './removeHitter';
export * from './removePitcher';
