export * from './CommandTrendCard';
