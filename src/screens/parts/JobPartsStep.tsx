// PLACEHOLDER
export function JobPartsStep(_props: { jobId: string; systemId: string }) {
  return null;
}
