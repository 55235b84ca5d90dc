import { formatProductName, type SystemFields } from './system';

/** Plain text for a message: the customer's name, then one line for each system. */
export function buildSerialListText(
  customerName: string,
  systems: readonly SystemFields[],
  missingSerialText: string,
): string {
  const lines = systems.map((system) => {
    const productName = formatProductName(system);
    const description = productName ? `${system.label} (${productName})` : system.label;
    return `${description}: ${system.serial || missingSerialText}`;
  });
  return [customerName, ...lines].join('\n');
}
