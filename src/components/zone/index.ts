export * from './HeatGrid';
export * from './NotSeenButton';
export * from './pitchMarkers';
export * from './SideHeading';
export * from './ZonePanel';
