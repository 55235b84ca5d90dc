// PLACEHOLDER
export function ServiceBanList(_props: { refrigerantCode: string; customGwp?: number | null }) {
  return null;
}
