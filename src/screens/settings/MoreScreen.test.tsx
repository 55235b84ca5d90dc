import { screen } from '@testing-library/react-native';

import { getProfile } from '@/database/profile';

import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { addCustomer, createTestContext, setCurrentTime } from '../../../test/testContext';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function openMoreRow(name) {
  await renderApp(context);
  await openTab('More');
  await pressButton(name);
}

describe('Settings', () => {
  beforeEach(() => openMoreRow(/^Settings/));

  test('a language applies at once', async () => {
    await pressControl('radio', 'Italiano');
    expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
  });

  test('the imperial preset sets all three units', async () => {
    await pressControl('radio', 'Imperial');
    expect(await getProfile(context.database)).toMatchObject({
      pressureUnit: 'psi',
      temperatureUnit: 'F',
      massUnit: 'lb',
    });
  });

  test('the altitude shows the atmosphere that it gives', async () => {
    await fillField('Altitude', '2000');
    expect(await screen.findByText(/0\.795 bar/)).toBeOnTheScreen();
  });

  test('an altitude out of range is not kept, and neither are its first digits', async () => {
    await fillField('Altitude', '900');
    await fillField('Altitude', '9000');
    expect(screen.getByText(/Enter a value from/)).toBeOnTheScreen();
    expect((await getProfile(context.database)).altitudeM).toBe(0);
  });
});

describe('the business profile', () => {
  beforeEach(() => openMoreRow(/Set up your business/));

  test('a saved name appears in More', async () => {
    await fillField('Business name', 'Frigo Service');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /Frigo Service/ })).toBeOnTheScreen();
  });

  test('a malformed email is refused at its field', async () => {
    await fillField('Email', 'service.example.com');
    await pressButton('Save');
    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('leaving with edits asks first and keeps them', async () => {
    await fillField('Business name', 'Frigo Service');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Frigo Service');
  });

  test('any ISO 4217 currency can be chosen', async () => {
    await pressButton('Currency: EUR');
    await fillField('Currency code, such as EUR', 'kwd');
    await pressButton(/KWD/);
    await pressButton('Save');
    expect((await getProfile(context.database)).currency).toBe('KWD');
  });

  test('a chosen logo is stored as a PNG', async () => {
    await context.device.fileStore.writeText('cache/picked.heic', 'logo');
    jest
      .spyOn(context.device.photoPicker, 'pickPhotos')
      .mockResolvedValue({ status: 'picked', paths: ['cache/picked.heic'] });
    await pressButton('Choose logo');
    await screen.findByRole('button', { name: 'Remove' });
    expect((await getProfile(context.database)).logoPath).toMatch(/^files\/.+\.png$/);
  });
});

test.each([
  [29, 0],
  [32, 1],
])(
  'a change that is %i days old and not exported shows %i backup prompts',
  async (dayCount, expectedCount) => {
    await addCustomer(context);
    setCurrentTime(Date.now() + dayCount * ONE_DAY_MS);
    await renderApp(context);
    await openTab('More');
    await screen.findByText('Not exported yet');
    expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
  },
);
