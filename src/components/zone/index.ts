export { HeatGrid } from './HeatGrid';
export { listPitchMarkers } from './pitchMarkers';
export type { ZoneMarker } from './ZoneMarkers';
export { ZonePanel } from './ZonePanel';
