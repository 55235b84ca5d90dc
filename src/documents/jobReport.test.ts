import { closeJob } from '@/services/closeJob';
import { updateCustomer } from '@/database/customers';
import { updateProfile } from '@/database/profile';
import { findSystem, updateSystem } from '@/database/systems';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { LANGUAGES } from '@/domain/profile';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';
import { UNIT_PRESETS } from '@/domain/units';
import { createJobReportLoader } from '@/services/documentLoaders';
import { runTransactionReleasingFiles } from '@/services/storedFiles';

import {
  addImageFile,
  addPhotoFiles,
  countImages,
  extractText,
  printHtml,
} from '../../test/documentBuilders';
import { addAnsweredJob, addClosedJob, createLeakCheck } from '../../test/jobBuilders';
import { addCustomer, addSystem, createTestContext, setCurrentTime } from '../../test/testContext';

const FULL_JOB = {
  checklist: [
    { text: 'Clean the condenser', status: 'checked', faultNote: '' },
    { text: 'Check the fans', status: 'checked', faultNote: 'Bearing is noisy' },
    { text: 'Test the defrost', status: 'notApplicable', faultNote: '' },
  ],
  readings: { lpBar: 2.6, suctionTempC: -4, superheatK: 6, ambientC: 0, currentA: 6.8 },
  leakCheck: { result: 'leakRepaired', method: 'bubble', location: 'Flare', repair: 'Remade' },
  movements: [
    { quantityKg: '1.2', origin: 'reclaimed', facility: 'Gas Plant', cylinderNumber: 'B-7' },
  ],
  notes: 'Ran for an hour',
  snapshot: { parts: [{ code: '00123', name: 'Filter drier', qty: '2' }], nextDue: '2027-07-05' },
};

async function printReportText(jobFields, profile = {}) {
  const context = await createTestContext({ isPro: true, ...profile });
  const jobId = await addClosedJob(context, await addSystem(context), jobFields);
  return extractText(await printHtml(context, createJobReportLoader(jobId)));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['the number and date', 'Number 2027-0001 Date 5 Jan 2027'],
  ['the system', 'Refrigerant R-404A Charge 10 kg CO₂ equivalent 39.2 t'],
  ['the outcome', 'Checklist 1 fault Leak check Leak repaired Next due 5 Jul 2027'],
  [
    'the checklist',
    'condenser OK Check the fans Bearing is noisy Fault Test the defrost Not applicable',
  ],
  ['the readings', '2.60 bar g Suction line −4.0 °C Superheat 6.0 K Ambient 0.0 °C Current 6.8 A'],
  ['the leak check', 'Leak repaired Bubble spray Flare Remade'],
  ['the refrigerant', 'Added R-404A Reclaimed Gas Plant B-7 1.2 kg'],
  ['the parts', '00123 Filter drier 2'],
  ['the notes', 'Notes Ran for an hour'],
])('prints %s', async (_description, expectedText) => {
  expect(await printReportText(FULL_JOB)).toContain(expectedText);
});

test('leaves out the sections that a job has no content for', async () => {
  expect(await printReportText({ checklist: [] })).not.toMatch(
    /Checklist|faults|Readings|Leak check|Parts|Notes|Photos|Next due/,
  );
});

test('has no letterhead until the business profile is filled in', async () => {
  const context = await createTestContext({ isPro: true });
  const jobId = await addClosedJob(context, await addSystem(context));
  expect(await printHtml(context, createJobReportLoader(jobId))).not.toContain(
    'class="letterhead"',
  );
});

test('field case 7: 6.0 K of superheat prints as 10.8 °F in imperial units', async () => {
  expect(await printReportText(FULL_JOB, UNIT_PRESETS.imperial)).toContain('Superheat 10.8 °F');
});

test('prints a vacuum in inHg beside psig', async () => {
  expect(await printReportText({ readings: { lpBar: -0.3386 } }, UNIT_PRESETS.imperial)).toContain(
    '−4.9 psig 10.0 inHg',
  );
});

test('names the atmospheric pressure of a job at altitude', async () => {
  expect(await printReportText({ readings: { lpBar: 2, atmosphericBar: 0.812 } })).toContain(
    '812 hPa',
  );
});

test.each([
  [true, 'Customer not available to sign'],
  [false, 'Not signed'],
])(
  'explains a missing signature if isCustomerUnavailable=%s',
  async (isCustomerUnavailable, expectedText) => {
    expect(await printReportText({ isCustomerUnavailable })).toContain(expectedText);
  },
);

test.each(LANGUAGES)('prints no translation key or placeholder in %s', async (language) => {
  expect(await printReportText(FULL_JOB, { language })).not.toMatch(/documents\.|jobs\.|{{/);
});

test('field case 21: has the logo, the signature, 8 photos and the intact customer name', async () => {
  const context = await createTestContext({ isPro: true });
  await updateProfile(context.database, { logoPath: await addImageFile(context) });
  const customerId = await addCustomer(context, { name: 'Müller & Söhne <Kühlung>' });
  const jobId = await addClosedJob(context, await addSystem(context, { customerId }), {
    signaturePath: await addImageFile(context),
    photos: await addPhotoFiles(context, 8),
  });

  const html = await printHtml(context, createJobReportLoader(jobId));

  expect(countImages(html)).toBe(10);
  expect(extractText(html)).toContain('Customer Müller & Söhne <Kühlung>');
  expect(html).not.toContain('<Kühlung>');
});

test('has the same content after the customer, system, business, logo and date change', async () => {
  const context = await createTestContext({ isPro: true, businessName: 'Frigo Service' });
  await updateProfile(context.database, { logoPath: await addImageFile(context, 'first logo') });
  const systemId = await addSystem(context);
  const loadReport = createJobReportLoader(await addClosedJob(context, systemId, FULL_JOB));
  const expectedHtml = await printHtml(context, loadReport);

  const logoPath = await addImageFile(context, 'second logo');
  await runTransactionReleasingFiles(context, async (session) => {
    const { customerId } = await findSystem(session, systemId);
    await updateCustomer(session, customerId, { ...EMPTY_CUSTOMER_FIELDS, name: 'New owner' });
    await updateSystem(session, systemId, { ...EMPTY_SYSTEM_FIELDS, label: 'Freezer' });
    await updateProfile(session, { businessName: 'Renamed', logoPath, altitudeM: 1800 });
  });
  setCurrentTime('2031-06-01T12:00');

  expect(await printHtml(context, loadReport)).toBe(expectedHtml);
});

test('a repaired leak prints the last day for its recheck', async () => {
  const context = await createTestContext({ isPro: true });
  const leakCheck = createLeakCheck('leakRepaired');
  const jobId = await addAnsweredJob(context, await addSystem(context), { leakCheck });
  await closeJob(context, jobId, new Date('2027-01-31T15:00'));
  const text = extractText(await printHtml(context, createJobReportLoader(jobId)));
  expect(text).toContain('Recheck by Leak repaired 28 Feb 2027');
});
