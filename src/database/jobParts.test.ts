import { startJob } from '@/services/startJob';

import { addClosedJob } from '../../test/jobBuilders';
import { addPart } from '../../test/partBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { addJobPart, consumeJobParts, listStockShortages, listUsedParts } from './jobParts';
import { updateOpenJob } from './jobs';
import { deletePart, getPart } from './parts';
import { deleteRecord } from './records';
import { listStockMovements } from './stockMovements';

let context, database, customerId, systemId, jobId, partId;
beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  customerId = await addCustomer(context);
  systemId = await addSystem(context, { customerId });
  jobId = await startJob(context, { systemId, kind: 'repair' });
  partId = await addPart(context, { code: 'FD-083', qty: '2' });
});

const getStockQty = async () => (await getPart(database, partId)).qty;
const listMovements = () => listStockMovements(database, partId, { offset: 0, limit: 50 });

test('adding a part twice gives one line and moves no stock', async () => {
  await addJobPart(database, jobId, partId, '1');
  await addJobPart(database, jobId, partId, '0.5');
  expect(await listUsedParts(database, jobId)).toEqual([
    { code: 'FD-083', name: 'Filter drier', qty: '1.5' },
  ]);
  expect(await getStockQty()).toBe('2');
});

test('using the last unit is no shortage, and one more is', async () => {
  await addJobPart(database, jobId, partId, '2');
  expect(await listStockShortages(database, jobId)).toEqual([]);
  await addJobPart(database, jobId, partId, '1');
  expect(await listStockShortages(database, jobId)).toEqual([
    { name: 'Filter drier', remainingQty: '-1' },
  ]);
});

test('consuming twice decrements once, and the movement names the job', async () => {
  await addJobPart(database, jobId, partId, '3');
  await consumeJobParts(database, jobId);
  await consumeJobParts(database, jobId);
  expect(await getStockQty()).toBe('-1');
  expect(await listMovements()).toMatchObject([
    { kind: 'job', qtyChange: '-3', jobId, customerName: 'Macelleria Conti' },
    { kind: 'stockIn' },
  ]);
});

test('a deleted part keeps its job line, which then moves no stock', async () => {
  await addJobPart(database, jobId, partId, '3');
  await deletePart(database, partId);
  await consumeJobParts(database, jobId);
  expect(await listUsedParts(database, jobId)).toMatchObject([{ name: 'Filter drier', qty: '3' }]);
  expect(await listStockShortages(database, jobId)).toEqual([]);
});

test('deleting the customer keeps the stock and the movement, without the name', async () => {
  await addJobPart(database, jobId, partId, '1');
  await consumeJobParts(database, jobId);
  await deleteRecord(database, 'customers', customerId);
  expect(await getStockQty()).toBe('1');
  expect((await listMovements())[0]).toMatchObject({
    qtyChange: '-1',
    jobId: null,
    customerName: null,
  });
});

test('a closed job takes no more parts', async () => {
  const closedJobId = await addClosedJob(context, systemId);
  await expect(addJobPart(database, closedJobId, partId, '1')).rejects.toThrow('is not open');
});

test('a signed job takes no more parts', async () => {
  await updateOpenJob(database, jobId, { signaturePath: 'files/signature.png' });
  await expect(addJobPart(database, jobId, partId, '1')).rejects.toThrow('is signed');
});
