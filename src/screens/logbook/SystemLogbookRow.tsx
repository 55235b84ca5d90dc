// PLACEHOLDER
export function SystemLogbookRow(_props: { systemId: string }) {
  return null;
}
