import { deleteCustomer } from '@/services/deleteCustomer';
import { deleteSystem } from '@/services/deleteSystem';
import { createJobReportLoader, createVisitReportLoader } from '@/services/documentLoaders';

import {
  addFinishedVisit,
  addImageFile,
  addPhotoFiles,
  countImages,
  extractText,
  printHtml,
} from '../../test/documentBuilders';
import { addClosedJob } from '../../test/jobBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { MAXIMUM_VISIT_PHOTO_COUNT } from './visitReport';

/** Each item of `outcomes` has a `skipReason`, or else the fields of a closed job. */
async function createVisit(outcomes) {
  const context = await createTestContext({ isPro: true });
  const customerId = await addCustomer(context);
  const entries = [];
  for (const [index, { skipReason, photoCount = 0, ...jobFields }] of outcomes.entries()) {
    const systemId = await addSystem(context, { customerId, label: `Cabinet ${index + 1}` });
    const photos = await addPhotoFiles(context, photoCount);
    const jobId = skipReason
      ? null
      : await addClosedJob(context, systemId, { ...jobFields, photos });
    entries.push({ systemId, jobId, skipReason });
  }
  const visitId = await addFinishedVisit(context, customerId, entries, {
    signaturePath: await addImageFile(context),
    signerName: 'Store manager',
  });
  return {
    context,
    customerId,
    entries,
    printVisit: () => printHtml(context, createVisitReportLoader(visitId)),
  };
}

test('the summary lists a skipped system with its reason', async () => {
  const { printVisit } = await createVisit([{}, { skipReason: 'No access' }]);
  const text = extractText(await printVisit());
  expect(text).toContain('Completed 1 of 2');
  expect(text).toContain('Cabinet 2 Skipped No access');
});

test('the summary counts and names the faults and leaks', async () => {
  const { printVisit } = await createVisit([
    { leakCheck: { result: 'noLeak' } },
    {
      checklist: [{ text: 'Fans', status: 'checked', faultNote: 'Noisy' }],
      leakCheck: { result: 'leakFound' },
    },
  ]);
  const text = extractText(await printVisit());
  expect(text).toContain('Faults 1 Leaks found 1');
  expect(text).toContain('Cabinet 2 1 fault · Leak found Noisy');
});

test('30 systems have a page each and one signature, at the end', async () => {
  const { printVisit } = await createVisit(Array(30).fill({}));
  const html = await printVisit();
  expect(html.match(/class="job-page"/g)).toHaveLength(30);
  expect(countImages(html)).toBe(1);
  expect(html.indexOf('<img')).toBeGreaterThan(html.indexOf('30. Cabinet 30'));
});

test('prints every photo of a visit that is within the limit', async () => {
  const { printVisit } = await createVisit([
    { photoCount: 40 },
    ...Array(9).fill({ photoCount: 1 }),
  ]);
  expect(countImages(await printVisit())).toBe(49 + 1);
});

test('past the photo limit, names the report that has the other photos', async () => {
  const { printVisit } = await createVisit(Array(30).fill({ photoCount: 7 }));
  const html = await printVisit();
  expect(countImages(html)).toBe(MAXIMUM_VISIT_PHOTO_COUNT + 1);
  expect(extractText(html)).toContain('Report 2027-0030 has 3 further photos.');
});

test('the report of one of its jobs refers to the visit for the signature', async () => {
  const { context, entries } = await createVisit([{}, {}]);
  const html = await printHtml(context, createJobReportLoader(entries[0].jobId));
  expect(extractText(html)).toContain('See the site visit report');
});

test('deleting a system changes nothing in the signed report', async () => {
  const { context, entries, printVisit } = await createVisit([
    { photoCount: 3, movements: [{ quantityKg: '0.8' }], leakCheck: { result: 'leakFound' } },
    { skipReason: 'No access' },
  ]);
  const signedHtml = await printVisit();
  for (const { systemId } of entries) await deleteSystem(context, systemId);
  expect(await printVisit()).toBe(signedHtml);
  expect(countImages(signedHtml)).toBe(3 + 1);
});

test('deleting the customer deletes the files of its visit', async () => {
  const { context, customerId } = await createVisit([{ photoCount: 2 }]);
  await deleteCustomer(context, customerId);
  expect(await context.device.fileStore.listDirectory('files')).toEqual([]);
});
