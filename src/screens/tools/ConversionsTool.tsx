import { ConversionCard } from './ConversionCard';
import { QUANTITY_NAMES } from './conversions';

export function ConversionsTool() {
  return QUANTITY_NAMES.map((name) => <ConversionCard key={name} quantityName={name} />);
}
