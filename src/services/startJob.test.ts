import {
  deleteChecklistTemplate,
  listChecklistTemplates,
  saveChecklistTemplate,
} from '@/database/checklistTemplates';
import { findJob } from '@/database/jobs';

import { addClosedJob } from '../../test/jobBuilders';
import { addPlan } from '../../test/planningBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { loadJobDetails } from './jobDetails';
import { startJob } from './startJob';

let context;
let systemId;

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  systemId = await addSystem(context);
});

async function startAndLoadJob(kind) {
  return findJob(context.database, await startJob(context, { systemId, kind }));
}

async function addCustomTemplate() {
  await saveChecklistTemplate(context.database, undefined, { name: 'Ice', items: ['Descale'] });
  return (await listChecklistTemplates(context.database)).at(-1).id;
}

test('a service on a due system is the plan’s one open job', async () => {
  const planId = await addPlan(context, systemId);
  const [first, second] = await Promise.all([
    startAndLoadJob('service'),
    startAndLoadJob('service'),
  ]);
  expect(first.planId).toBe(planId);
  expect(second.id).toBe(first.id);
});

test('a repair on a due system is not the plan’s job', async () => {
  await addPlan(context, systemId);
  expect((await startAndLoadJob('repair')).planId).toBeNull();
});

test('a job starts with the template that the last job of its kind used', async () => {
  await addClosedJob(context, systemId, { checklistTemplateId: await addCustomTemplate() });
  expect((await startAndLoadJob('service')).checklist).toEqual([
    { text: 'Descale', status: 'pending', faultNote: '' },
  ]);
  expect((await startAndLoadJob('repair')).checklistTemplateId).toBe('repair');
});

test('a deleted template gives way to the default', async () => {
  const checklistTemplateId = await addCustomTemplate();
  await addClosedJob(context, systemId, { checklistTemplateId });
  await deleteChecklistTemplate(context.database, checklistTemplateId);
  expect((await startAndLoadJob('service')).checklistTemplateId).toBe('refrigeration');
});

test('the last visit’s values skip a job without readings', async () => {
  await addClosedJob(context, systemId, { doneDate: '2026-06-01', readings: { lpBar: 2.5 } });
  await addClosedJob(context, systemId, { doneDate: '2026-09-01' });
  const jobId = await startJob(context, { systemId, kind: 'service' });
  expect((await loadJobDetails(context.database, jobId)).lastVisit.readings.lpBar).toBe(2.5);
});
