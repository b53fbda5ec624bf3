export * from './backupFile';
export { BackupError } from './backupErrors';
export * from './backupSummary';
export * from './parseBackup';
