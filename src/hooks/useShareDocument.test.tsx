import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/database/profile';

import { addImageFile, extractText } from '../../test/documentBuilders';
import { SIGNATURE_BASE64 } from '../../test/fakeViews';
import { addPlan } from '../../test/planningBuilders';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../test/renderApp';
import { addSystem, createTestContext } from '../../test/testContext';

afterEach(() => jest.restoreAllMocks());

async function receiveSharedPdf({ device }, buttonName) {
  const shareFile = jest.spyOn(device.sharing, 'shareFile');
  await pressButton(buttonName);
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  const [{ path, mimeType }] = shareFile.mock.calls[0];
  expect(mimeType).toBe('application/pdf');
  return device.fileStore.readText(path);
}

test('acceptance check 9: in airplane mode, a closed job’s report is shared with the logo and signature', async () => {
  const context = await createTestContext({ isPro: true });
  context.device.billing.state.outcome = 'offline';
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await updateProfile(context.database, { logoPath: await addImageFile(context, 'logo') });
  await addPlan(context, await addSystem(context, { chargeKg: 1 }));
  await renderApp(context);

  await pressButton(/Cold room/);
  await pressButton('Tick all remaining');
  await pressControl('tab', 'Sign');
  await pressButton('Collect signature');
  await fillField('Name of the person signing', 'Shop manager');
  fireEvent(screen.getByTestId('signature-pad'), 'draw');
  await pressButton('Save signature');
  await screen.findByRole('button', { name: 'Sign again' });
  await pressButton('Confirm close');
  await pressButton('Close job');
  const html = await receiveSharedPdf(context, 'Share report');

  expect(html).toContain(`alt="Logo" src="data:image/png;base64,${btoa('logo')}"`);
  expect(html).toContain(`src="data:image/png;base64,${SIGNATURE_BASE64}"`);
  expect(extractText(html)).toContain('Shop manager');
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a customer’s sheet is shared with its systems', async () => {
  const context = await createTestContext({ isPro: true });
  await addSystem(context, { serial: '24A0071938' });
  await renderApp(context);

  await openTab('Customers');
  await pressButton(/Macelleria Conti/);

  expect(extractText(await receiveSharedPdf(context, /Customer sheet/))).toContain(
    'Cold room 24A0071938',
  );
});
