import { savePlan } from '@/database/plans';
import { createCustomerSheetLoader } from '@/services/documentLoaders';

import { extractText, printHtml } from '../../test/documentBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';

async function printSheetText(systems, profile = {}) {
  const context = await createTestContext({ isPro: true, ...profile });
  const customerId = await addCustomer(context, { openingHours: '07:30–13:00' });
  await addSystem(context, { label: 'System of another customer' });
  for (const { plan, ...fields } of systems) {
    const systemId = await addSystem(context, { customerId, ...fields });
    if (plan) await savePlan(context.database, systemId, plan);
  }
  return extractText(await printHtml(context, createCustomerSheetLoader(customerId)));
}

test('lists the customer’s own systems with their totals', async () => {
  const text = await printSheetText([
    { brand: 'Nordfrost', serial: '0071938', warrantyUntil: '2027-03-21' },
    { label: 'Split', refrigerantCode: 'R-32', chargeKg: 2 },
  ]);
  expect(text).toContain('Cold room Nordfrost 0071938 Warranty to 21 Mar 2027 R-404A 10 kg 39.2 t');
  expect(text).toContain('2 systems 12 kg 40.6 t');
  expect(text).not.toContain('another customer');
});

test('an unknown charge is not counted as zero', async () => {
  expect(await printSheetText([{ chargeKg: null }])).toContain('1 system – – The totals leave out');
});

test('says that a customer has no systems', async () => {
  expect(await printSheetText([])).toContain('No systems are recorded');
});

test.each([
  [true, '1 Mar 2027'],
  [false, '1 Jun 2027'],
])(
  'with showsStatutoryDates=%s the next due date is %s',
  async (showsStatutoryDates, expectedDate) => {
    const plan = {
      mode: 'manual',
      intervalMonths: 12,
      lastServiceDate: '2026-06-01',
      lastLeakCheckDate: '2026-03-01',
    };
    expect(await printSheetText([{ plan }], { showsStatutoryDates })).toContain(
      `39.2 t ${expectedDate}`,
    );
  },
);
