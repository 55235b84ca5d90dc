import { LANGUAGES } from '@/domain/profile';

import { createTestContext } from '../../test/testContext';
import {
  deleteChecklistTemplate,
  findChecklistTemplate,
  listChecklistTemplates,
  saveChecklistTemplate,
} from './checklistTemplates';
import { updateProfile } from './profile';

test.each(LANGUAGES)('the built-in templates have all their items in %s', async (language) => {
  const { database } = await createTestContext({ language });
  const templates = await listChecklistTemplates(database);
  expect(templates.map(({ items }) => items.length)).toEqual([8, 8, 6, 3, 6]);
});

test('only an unedited built-in template follows the language', async () => {
  const { database } = await createTestContext();
  await saveChecklistTemplate(database, 'repair', { name: 'Call-out', items: ['Fix it'] });
  await updateProfile(database, { language: 'de' });
  expect((await findChecklistTemplate(database, 'repair')).name).toBe('Call-out');
  expect((await findChecklistTemplate(database, 'leakCheck')).name).toBe('Dichtheitskontrolle');
});

test('deleting an edited built-in template restores the default', async () => {
  const { database } = await createTestContext();
  await saveChecklistTemplate(database, 'repair', { name: 'First', items: ['Fix it'] });
  await saveChecklistTemplate(database, 'repair', { name: 'Second', items: ['Fix it'] });
  await deleteChecklistTemplate(database, 'repair');
  expect(await findChecklistTemplate(database, 'repair')).toMatchObject({
    name: 'Repair',
    source: 'builtIn',
  });
});
