// PLACEHOLDER
export function SaturationResult(_props: {
  kind: 'superheat' | 'subcooling';
  refrigerantCode: string;
  absolutePressureBar: number | null;
  lineTemperatureC: number | null;
  lastVisitK?: number | null;
}) {
  return null;
}
