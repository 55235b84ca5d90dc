// PLACEHOLDER
export function SystemManualsCard(_props: { systemId: string }) {
  return null;
}
