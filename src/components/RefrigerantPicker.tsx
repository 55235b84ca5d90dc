// PLACEHOLDER
export function RefrigerantPicker(_props: {
  selectedCode: string | null;
  onSelect(refrigerantCode: string): void;
  onClose(): void;
  /** Adds an "Other refrigerant" row. */ onSelectUnlisted?(): void;
}) {
  return null;
}
