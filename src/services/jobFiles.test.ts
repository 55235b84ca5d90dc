import { insertJobPhoto } from '@/database/jobPhotos';
import { findJob, saveJobDraft } from '@/database/jobs';
import { saveRefrigerantMovement } from '@/database/refrigerantMovements';

import { addAnsweredJob, MOVEMENT } from '../../test/jobBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { removeJobSignature, signJob } from './jobFiles';

let context;
let jobId;

beforeEach(async () => {
  context = await createTestContext();
  jobId = await addAnsweredJob(context, await addSystem(context));
  await signJob(context, jobId, { pngBase64: 'AA==', signerName: 'Shop manager' });
});

test.each([
  ['a note', () => saveJobDraft(context.database, jobId, { notes: 'Late' })],
  ['a photo', () => insertJobPhoto(context.database, jobId, 'after', 'files/late.jpg')],
  ['refrigerant', () => saveRefrigerantMovement(context.database, jobId, MOVEMENT)],
])('a signed job refuses %s', async (_name, changeJob) => {
  await expect(changeJob()).rejects.toThrow('is signed');
});

test('removing the signature makes the job editable', async () => {
  await removeJobSignature(context, jobId);
  await saveJobDraft(context.database, jobId, { notes: 'Late' });
  expect(await findJob(context.database, jobId)).toMatchObject({ notes: 'Late', signerName: '' });
});

test('removing the signature deletes its file', async () => {
  await removeJobSignature(context, jobId);
  expect(await context.device.fileStore.listDirectory('files')).toEqual([]);
});
