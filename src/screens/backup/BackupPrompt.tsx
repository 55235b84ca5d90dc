// PLACEHOLDER
export function BackupPrompt(_props: object) {
  return null;
}
