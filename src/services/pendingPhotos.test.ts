import { listJobPhotos } from '@/database/jobPhotos';
import { findSystem } from '@/database/systems';

import { writePickedFile } from '../../test/customersBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { runWithPendingPhotoTarget, savePhotosToTarget, takePendingPhotos } from './pendingPhotos';
import { startJob } from './startJob';

let context;
let target;

beforeEach(async () => {
  context = await createTestContext();
  target = { kind: 'nameplate', systemId: await addSystem(context) };
});

test('a pick that returns leaves nothing pending', async () => {
  await runWithPendingPhotoTarget(context, target, async () => 'picked');
  expect(await takePendingPhotos(context)).toBeNull();
});

test('a pick that never returns is recovered once', async () => {
  void runWithPendingPhotoTarget(context, target, () => new Promise(() => {}));
  jest.spyOn(context.device.photoPicker, 'getPendingPhotoPaths').mockResolvedValue(['cache/a']);
  expect(await takePendingPhotos(context)).toEqual({ target, paths: ['cache/a'] });
  expect(await takePendingPhotos(context)).toBeNull();
});

test('a recovered nameplate is saved to its system', async () => {
  await savePhotosToTarget(context, target, [await writePickedFile(context, 'plate')]);
  const { nameplatePath } = await findSystem(context.database, target.systemId);
  expect(await context.device.fileStore.readText(nameplatePath)).toBe('plate');
});

test('a recovered job photo is saved to its job', async () => {
  const jobId = await startJob(context, { systemId: target.systemId, kind: 'repair' });
  await savePhotosToTarget(context, { kind: 'jobPhoto', jobId, photoKind: 'after' }, [
    await writePickedFile(context),
  ]);
  expect(await listJobPhotos(context.database, jobId)).toMatchObject([{ kind: 'after' }]);
});
