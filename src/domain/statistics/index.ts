export * from './outcomes';
export * from './pitcherLine';
export * from './pitchGroups';
export * from './pitchRates';
export * from './playerOutings';
export * from './rateComparison';
export * from './splits';
export * from './velocity';
