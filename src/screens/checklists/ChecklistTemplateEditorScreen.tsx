import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { findChecklistTemplate } from '@/database/checklistTemplates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { ChecklistTemplateForm } from './ChecklistTemplateForm';

export function ChecklistTemplateEditorScreen({ route }: ScreenProps<'ChecklistTemplateEditor'>) {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['checklistTemplate', templateId], async (session) =>
    templateId ? findChecklistTemplate(session, templateId) : null,
  );
  if (!templateId) return <ChecklistTemplateForm />;
  return (
    <QueryScreen title={t('jobs.templates.edit')} query={query}>
      {(template) => <ChecklistTemplateForm template={template} />}
    </QueryScreen>
  );
}
