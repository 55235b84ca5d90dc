import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/fields/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { deleteChecklistTemplate, saveChecklistTemplate } from '@/database/checklistTemplates';
import { type ChecklistTemplate, MAXIMUM_CHECKLIST_ITEM_COUNT } from '@/domain/checklist';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createTemplateSchema } from '@/i18n/jobSchemas';
import { type Choice, showChoice, showConfirm } from '@/stores/dialogStore';
import { sizes } from '@/theme';

export function ChecklistTemplateForm({ template }: { template?: ChecklistTemplate }) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTemplateSchema(t)),
    defaultValues: {
      name: template?.name ?? '',
      items: (template?.items ?? ['']).map((text) => ({ text })),
    },
  });
  const { fields: items, append, swap, update, remove } = useFieldArray({ control, name: 'items' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const discardLabel = t(template?.source === 'edited' ? 'jobs.templates.reset' : 'common.delete');

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(
    handleSubmit(async (fields) => {
      // Saving an unchanged built-in template would stop it from following the language.
      if (formState.isDirty) {
        await database.runTransaction((session) =>
          saveChecklistTemplate(session, template?.id, fields),
        );
      }
      closeEditor();
    }),
  );

  const discard = useAction(async ({ id, name }: ChecklistTemplate) => {
    const isConfirmed = await showConfirm({
      title: name,
      message: t('jobs.templates.discardMessage'),
      confirmLabel: discardLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteChecklistTemplate(database, id);
    closeEditor();
  });

  async function showItemMenu(index: number, title: string) {
    const choices: Choice<() => void>[] = [];
    if (index > 0) {
      const value = () => swap(index, index - 1);
      choices.push({ value, label: t('jobs.templates.moveUp'), icon: 'arrow-up' });
    }
    if (index < items.length - 1) {
      const value = () => swap(index, index + 1);
      choices.push({ value, label: t('jobs.templates.moveDown'), icon: 'arrow-down' });
    }
    choices.push({
      value: () => (items.length > 1 ? remove(index) : update(index, { text: '' })),
      label: t('common.remove'),
      icon: 'trash',
      isDestructive: true,
    });
    (await showChoice({ title, choices }))?.();
  }

  return (
    <Screen
      title={t(template ? 'jobs.templates.edit' : 'jobs.templates.add')}
      footer={<Button label={t('common.save')} onPress={save.run} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('jobs.templates.name')} />
      </Card>
      <Card>
        {items.map(({ id }, index) => {
          const label = t('jobs.templates.item', { number: index + 1 });
          return (
            <FormTextField
              key={id}
              control={control}
              name={`items.${index}.text`}
              label={label}
              multiline
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              style={{ minHeight: sizes.touchTarget }}
              trailing={
                <IconButton
                  icon="ellipsis-vertical"
                  label={t('jobs.templates.itemActions', { item: label })}
                  variant="plain"
                  onPress={() => void showItemMenu(index, label)}
                />
              }
            />
          );
        })}
        {items.length < MAXIMUM_CHECKLIST_ITEM_COUNT ? (
          <Button
            label={t('jobs.templates.addItem')}
            icon="add"
            variant="secondary"
            onPress={() => append({ text: '' })}
          />
        ) : (
          <Notice message={t('jobs.templates.limit', { maximum: MAXIMUM_CHECKLIST_ITEM_COUNT })} />
        )}
      </Card>
      {template && template.source !== 'builtIn' && (
        <Button
          label={discardLabel}
          variant="dangerSecondary"
          onPress={() => discard.run(template)}
        />
      )}
    </Screen>
  );
}
