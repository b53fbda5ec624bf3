export * from './BoxLine';
export * from './InsightList';
export * from './LocationCard';
export * from './MixBar';
export * from './PitchTypesCard';
export * from './SummaryFigures';
