// PLACEHOLDER
export function BackupRow(_props: object) {
  return null;
}
