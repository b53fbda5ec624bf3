export { SequenceFormSheet } from './SequenceFormSheet';
export { SequencesCard } from './SequencesCard';
export { SequenceSummary } from './SequenceSummary';
