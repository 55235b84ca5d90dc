// PLACEHOLDER
export function SystemPartsCard(_props: { systemId: string }) {
  return null;
}
