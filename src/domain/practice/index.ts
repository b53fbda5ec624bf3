export * from './lessons';
export * from './pitchScenario';
export * from './practiceChanges';
export * from './progress';
export * from './scenarioQueries';
export { BUILT_IN_SCENARIOS } from './scenarios';
