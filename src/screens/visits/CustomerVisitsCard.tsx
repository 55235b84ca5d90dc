// PLACEHOLDER
export function CustomerVisitsCard(_props: { customerId: string }) {
  return null;
}
