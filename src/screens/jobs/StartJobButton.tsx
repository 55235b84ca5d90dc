// PLACEHOLDER
export function StartJobButton(_props: { systemId: string }) {
  return null;
}
