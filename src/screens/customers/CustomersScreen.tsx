import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function CustomersScreen() {
  return (
    <Screen title="Customers" isTab>
      {null}
    </Screen>
  );
}
