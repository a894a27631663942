export function BackupReminder(): null {
  return null;
}
