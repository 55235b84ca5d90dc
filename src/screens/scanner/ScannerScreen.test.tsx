import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getPart, listParts } from '@/database/parts';
import { listStockInLines } from '@/database/stockIn';

import { addPart, DRIER_BARCODE } from '../../../test/partBuilders';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { createTestContext, setCurrentTime } from '../../../test/testContext';

const UNKNOWN_BARCODE = '2000000009995';

let context;
let partId;
beforeEach(async () => {
  setCurrentTime('2027-01-11T09:00:00Z');
  context = await createTestContext();
  partId = await addPart(context, { code: 'FD-083', barcode: DRIER_BARCODE, qty: '2' });
});
afterEach(() => jest.useRealTimers());

const getStockQty = async () => (await getPart(context.database, partId)).qty;

async function openScanner(modeLabel = 'Look up') {
  await renderApp(context);
  await openTab('Parts');
  await pressButton('Scan');
  await pressControl('radio', modeLabel);
}

async function sendFrames(barcode, frameCount = 1, intervalMs = 1500) {
  const camera = await screen.findByTestId('barcode-camera');
  for (let index = 0; index < frameCount; index++) {
    jest.setSystemTime(Date.now() + intervalMs);
    fireEvent(camera, 'barcode', barcode);
  }
  await flushPendingWork();
}

function denyCamera() {
  jest.spyOn(context.device.cameraPermission, 'request').mockResolvedValue('denied');
  return jest.spyOn(context.device.cameraPermission, 'getStatus').mockResolvedValue('denied');
}

describe('stock-in', () => {
  test('acceptance check 7: three scans and Done raise a quantity of 2 to 5', async () => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE, 3);
    expect(await getStockQty()).toBe('2');
    await pressButton('Done');
    expect(await screen.findByLabelText('5 in stock')).toBeOnTheScreen();
  });

  test.each([
    ['held in view for 90 frames', 90, 33, 1, '3'],
    ['shown three times, 1.5 s apart', 3, 1500, 3, '5'],
  ])('field case 15: a code %s', async (_name, frameCount, intervalMs, beepCount, expectedQty) => {
    const playBeep = jest.spyOn(context.device.feedback, 'playBeep');
    const playHaptic = jest.spyOn(context.device.feedback, 'playHaptic');
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE, frameCount, intervalMs);
    expect(playBeep).toHaveBeenCalledTimes(beepCount);
    expect(playHaptic.mock.calls.filter(([kind]) => kind === 'success')).toHaveLength(beepCount);
    await pressButton('Done');
    expect(await getStockQty()).toBe(expectedQty);
  });

  test('a label with both the barcode and the code of a part counts once', async () => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE);
    await sendFrames('FD-083', 1, 33);
    await pressButton('Done');
    expect(await getStockQty()).toBe('3');
  });

  test('a line can be typed and stepped', async () => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE);
    await pressButton('Quantity of Filter drier: 1');
    await fillField('Quantity', '2,5');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Quantity of Filter drier: 2.5' });
    await pressButton('One less Filter drier');
    await pressButton('Done');
    expect(await getStockQty()).toBe('3.5');
  });

  test('a created part joins the tally once, even if its code stays in view', async () => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE);
    await sendFrames(UNKNOWN_BARCODE);
    await pressButton('Create part');
    jest.setSystemTime(Date.now() + 30_000);
    await fillField('Name', 'Gasket');
    await pressButton('Save');
    await sendFrames(UNKNOWN_BARCODE, 10, 300);
    await pressButton('Done');
    expect(await listParts(context.database)).toMatchObject([
      { name: 'Filter drier', qty: '3' },
      { name: 'Gasket', barcode: UNKNOWN_BARCODE, qty: '1' },
    ]);
  });

  test('the tally survives a termination', async () => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE, 2);
    await restartApp(context);
    await openTab('Parts');
    await pressButton(/Finish your stock-in/);
    await pressButton('Done');
    expect(await getStockQty()).toBe('4');
  });

  test.each([
    ['Keep for later', 1],
    ['Discard the scans', 0],
  ])('leaving asks first, and "%s" leaves %i lines', async (answer, expectedLineCount) => {
    await openScanner('Stock-in');
    await sendFrames(DRIER_BARCODE);
    await screen.findByText('Total 1');
    await pressButton('Back');
    await pressButton(new RegExp(answer));
    await screen.findByRole('button', { name: 'Scan' });
    expect(await listStockInLines(context.database)).toHaveLength(expectedLineCount);
    expect(await getStockQty()).toBe('2');
  });
});

describe('lookup', () => {
  test('a match opens the part and releases the camera', async () => {
    await openScanner();
    await sendFrames(DRIER_BARCODE);
    expect(await screen.findByRole('heading', { name: 'Filter drier' })).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode-camera', { includeHiddenElements: true })).toBeNull();
  });

  test('an unknown code replaces the barcode of a part after a confirmation', async () => {
    await openScanner();
    await sendFrames(UNKNOWN_BARCODE);
    await pressButton('Assign to a part');
    await pressButton(/Filter drier/);
    await pressButton('Replace');
    expect((await getPart(context.database, partId)).barcode).toBe(UNKNOWN_BARCODE);
  });

  test('a part without a barcode is found by a label that encodes its code', async () => {
    await addPart(context, { name: 'Fan motor', code: 'FM-16' });
    await openScanner();
    await sendFrames('FM-16');
    expect(await screen.findByRole('heading', { name: 'Fan motor' })).toBeOnTheScreen();
  });

  test('the torch switch reaches the camera', async () => {
    await openScanner();
    await pressControl('switch', 'Torch');
    expect(screen.getByTestId('barcode-camera')).toHaveProp('isTorchOn', true);
  });
});

describe('camera permission', () => {
  test('acceptance check 12: a denial shows the reason and Open Settings', async () => {
    const openAppSettings = jest.spyOn(context.device.shell, 'openAppSettings');
    denyCamera().mockResolvedValue('undetermined');
    await openScanner();
    expect(await screen.findByText(/needs the camera to read barcodes/)).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode-camera')).toBeNull();
    await pressButton('Open Settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('a denial that the system can ask about again is asked again', async () => {
    denyCamera();
    jest.spyOn(context.device.cameraPermission, 'request').mockResolvedValue('granted');
    await openScanner();
    expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
  });

  test('the camera starts on return from Settings', async () => {
    const getStatus = denyCamera();
    AppState.addEventListener.mockClear();
    await openScanner();
    getStatus.mockResolvedValue('granted');
    await act(async () => {
      for (const [type, listener] of AppState.addEventListener.mock.calls) {
        if (type === 'change') listener('active');
      }
    });
    expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
  });

  test('a typed part code is counted without the camera', async () => {
    denyCamera();
    await openScanner('Stock-in');
    await pressButton('Type a code');
    await fillField('Barcode or part code', 'fd-083');
    await pressButton('OK');
    await pressButton('Done');
    expect(await getStockQty()).toBe('3');
  });
});
