export * from './cardQueries';
export * from './generateCard';
export * from './insertLayout';
export * from './windows';
