export * from './blocks';
export * from './charts';
export * from './document';
export * from './heatGrid';
export * from './pitchTiles';
export * from './template';
