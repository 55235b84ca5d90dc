// PLACEHOLDER
export function JobHistoryCard(_props: { systemId: string }) {
  return null;
}
