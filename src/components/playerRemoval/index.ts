export { MergeHitterSheet } from './MergeHitterSheet';
export { useDeleteHitter, useDeletePitcher } from './useDeletePlayer';
