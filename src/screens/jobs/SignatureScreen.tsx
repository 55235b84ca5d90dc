import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SignatureScreen() {
  return <Screen title="Signature">{null}</Screen>;
}
