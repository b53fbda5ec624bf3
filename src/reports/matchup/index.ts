export * from './defaultPitcher';
export * from './matchupReport';
export * from './planSteps';
