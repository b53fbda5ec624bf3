export { DEFAULT_PITCHER, getLiveRecommendations, getMatchup } from './matchups';
export { recommendForScenario, scorePracticeAnswer, type PracticeResult } from './practiceScoring';
export { FIRST_PITCH_SITUATION, recommendPitches } from './recommend';
export { BUCKET_PHRASES } from './reasons/phrases';
export { describeFirstCallRule, describeZoneRule } from './reasons/ruleTexts';
export { REPEAT_PENALTY, TERM_WEIGHTS } from './scorePairs';
export { buildSequencePlan, type SequencePlan } from './sequencePlan';
export { PRIOR_PITCH_COUNT } from './terms';
export type * from './types';
