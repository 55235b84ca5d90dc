// PLACEHOLDER
export function OpenJobsCard(_props: { customerId?: string }) {
  return null;
}
