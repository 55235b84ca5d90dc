import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { listChecklistTemplates } from '@/database/checklistTemplates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

export function ChecklistTemplatesScreen({ navigation }: ScreenProps<'ChecklistTemplates'>) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['checklistTemplates'], listChecklistTemplates);
  const openEditor = (templateId?: string) =>
    navigation.navigate('ChecklistTemplateEditor', { templateId });

  return (
    <Screen
      title={t('jobs.templates.title')}
      footer={<Button label={t('jobs.templates.add')} icon="add" onPress={openEditor} />}
    >
      <QueryContent query={query}>
        {(templates) => (
          <>
            <ListCard>
              {templates.map(({ id, name, items, source }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={[
                    t('jobs.templates.itemCount', { count: items.length }),
                    t(`jobs.templates.source.${source}`),
                  ].join(' · ')}
                  icon="checkbox"
                  onPress={() => openEditor(id)}
                />
              ))}
            </ListCard>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('jobs.templates.hint')}
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
