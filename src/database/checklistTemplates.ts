import {
  BUILT_IN_TEMPLATE_IDS,
  type BuiltInTemplateId,
  type ChecklistTemplate,
  type ChecklistTemplateFields,
  isBuiltInTemplateId,
} from '@/domain/checklist';
import { getTranslator, type Translate } from '@/i18n';

import type { Session } from './connection';
import { getProfile } from './profile';
import { insertRecord, updateRecord } from './records';

function createBuiltInTemplate(id: BuiltInTemplateId, t: Translate): ChecklistTemplate {
  return {
    id,
    source: 'builtIn',
    name: t(`jobs.builtInTemplates.${id}.name`),
    items: t(`jobs.builtInTemplates.${id}.items`).split('\n'),
  };
}

/** The built-in templates, in the app's language unless edited, and then the user's own. */
export async function listChecklistTemplates(session: Session): Promise<ChecklistTemplate[]> {
  const t = getTranslator((await getProfile(session)).language);
  const rows = await session.queryRows<{ id: string; name: string; items: string }>(
    'SELECT coalesce(built_in_id, id) AS id, name, items FROM checklist_templates ORDER BY rowid',
  );
  const storedTemplates = rows.map((row): ChecklistTemplate => ({
    ...row,
    items: JSON.parse(row.items),
    source: isBuiltInTemplateId(row.id) ? 'edited' : 'custom',
  }));
  return [
    ...BUILT_IN_TEMPLATE_IDS.map(
      (id) =>
        storedTemplates.find((template) => template.id === id) ?? createBuiltInTemplate(id, t),
    ),
    ...storedTemplates.filter((template) => template.source === 'custom'),
  ];
}

export async function findChecklistTemplate(
  session: Session,
  id: string,
): Promise<ChecklistTemplate | null> {
  return (await listChecklistTemplates(session)).find((template) => template.id === id) ?? null;
}

/** For a built-in template, this restores the default. Jobs keep their own copy of the items. */
export async function deleteChecklistTemplate(session: Session, id: string): Promise<void> {
  await session.runStatement(
    'DELETE FROM checklist_templates WHERE coalesce(built_in_id, id) = ?',
    [id],
  );
}

/** Creates a template if `id` is undefined. Call inside a transaction. */
export async function saveChecklistTemplate(
  session: Session,
  id: string | undefined,
  { name, items }: ChecklistTemplateFields,
): Promise<void> {
  const fields = { name, items: JSON.stringify(items) };
  if (id && !isBuiltInTemplateId(id)) {
    await updateRecord(session, 'checklist_templates', id, fields);
    return;
  }
  if (id) await deleteChecklistTemplate(session, id);
  await insertRecord(session, 'checklist_templates', { ...fields, builtInId: id });
}
