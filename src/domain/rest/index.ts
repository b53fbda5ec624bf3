export * from './liveWorkload';
export type { OutingWorkload } from './outingWorkloads';
export * from './restLabels';
export * from './restStatus';
export * from './restStatusText';
export * from './ruleSets';
export * from './ruleSetText';
