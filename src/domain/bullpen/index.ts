export * from './builtInPlans';
export * from './liveBullpen';
export * from './misses';
export * from './planChanges';
export * from './planSources';
export * from './planSteps';
export * from './sessionChanges';
