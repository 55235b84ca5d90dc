// PLACEHOLDER
export function VisitButton(_props: { customerId: string; dueSystemIds: string[] }) {
  return null;
}
