export { ResumeGameSheet } from './ResumeGameSheet';
export { useReopenGame } from './useReopenGame';
