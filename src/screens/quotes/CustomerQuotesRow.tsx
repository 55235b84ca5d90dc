// PLACEHOLDER
export function CustomerQuotesRow(_props: { customerId: string }) {
  return null;
}
