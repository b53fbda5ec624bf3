export * from './appearanceSpans';
export * from './reopenGame';
export * from './velocities';
