import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { countCustomers } from '@/database/customers';
import { updateProfile } from '@/database/profile';

import { addCustomer, createTestContext } from '../../test/testContext';
import { createQueryClient } from './queryClient';
import { useDatabaseQuery } from './useDatabaseQuery';
import { ServiceContextProvider } from './useServiceContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function renderQuery(load) {
  const queryClient = createQueryClient(context.database);
  function Providers({ children }) {
    return (
      <ServiceContextProvider value={context}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServiceContextProvider>
    );
  }
  return renderHook(() => useDatabaseQuery(['test'], load), { wrapper: Providers }).result;
}

test('a write to a table that the query read reloads it', async () => {
  const result = renderQuery(countCustomers);
  await waitFor(() => expect(result.current.data).toBe(0));
  await addCustomer(context);
  await waitFor(() => expect(result.current.data).toBe(1));
});

test('a write to another table does not reload the query', async () => {
  const load = jest.fn(countCustomers);
  const result = renderQuery(load);
  await waitFor(() => expect(result.current.data).toBe(0));
  await updateProfile(context.database, { theme: 'dark' });
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  expect(load).toHaveBeenCalledTimes(1);
});

test('a slow first load does not overwrite the result of a later write', async () => {
  let finishFirstLoad;
  const firstLoad = new Promise((resolve) => (finishFirstLoad = resolve));
  const result = renderQuery(jest.fn(countCustomers).mockReturnValueOnce(firstLoad));
  await addCustomer(context);
  await waitFor(() => expect(result.current.data).toBe(1));
  await act(async () => finishFirstLoad(0));
  expect(result.current.data).toBe(1);
});
