import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { listChecklistTemplates } from '@/database/checklistTemplates';
import { countPendingItems, createChecklist } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { showChoice, showConfirm } from '@/stores/dialogStore';
import { spacing } from '@/theme';

import { ChecklistItemRow } from './ChecklistItemRow';
import { JobContextNotices } from './JobContextNotices';
import { LeakCheckCard } from './LeakCheckCard';
import type { StepProps } from './stepProps';

interface ChecklistStepProps extends StepProps {
  /** Highlights whatever is unanswered. */
  isBlocked: boolean;
  /** Receives the first unanswered item, or else the leak check. */
  blockerRef: Ref<View>;
}

export function ChecklistStep(props: ChecklistStepProps) {
  const { details, draft, onChange, isBlocked, blockerRef } = props;
  const { checklist } = draft;
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const pendingCount = countPendingItems(checklist);
  const firstPendingIndex = checklist.findIndex((item) => item.status === 'pending');

  function replaceItem(index: number, newItem: ChecklistItem) {
    onChange({
      checklist: checklist.map((item, itemIndex) => (itemIndex === index ? newItem : item)),
    });
  }

  function checkPendingItems() {
    onChange({
      checklist: checklist.map((item) =>
        item.status === 'pending' ? { ...item, status: 'checked' } : item,
      ),
    });
  }

  const changeTemplate = useAction(async () => {
    const templates = await listChecklistTemplates(database);
    const templateId = await showChoice({
      title: t('jobs.checklist.change'),
      selectedValue: draft.checklistTemplateId,
      choices: templates.map(({ id, name, items }) => ({
        value: id,
        label: name,
        description: t('jobs.templates.itemCount', { count: items.length }),
      })),
    });
    const template = templates.find(({ id }) => id === templateId);
    if (!template) return;
    const isConfirmed =
      pendingCount === checklist.length ||
      (await showConfirm({
        title: t('jobs.checklist.replaceTitle'),
        message: t('jobs.checklist.replaceMessage'),
        confirmLabel: t('jobs.checklist.replaceConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onChange({ checklistTemplateId: template.id, checklist: createChecklist(template.items) });
  });

  return (
    <>
      <JobContextNotices details={details} />
      <ListCard
        title={t(`jobs.kind.${details.job.kind}`)}
        action={
          <Row gap="xs">
            <AppText variant="label" color="textSecondary">
              {t('jobs.checklist.progress', {
                doneCount: checklist.length - pendingCount,
                totalCount: checklist.length,
              })}
            </AppText>
            <IconButton
              icon="swap-horizontal"
              label={t('jobs.checklist.change')}
              variant="plain"
              onPress={changeTemplate.run}
            />
          </Row>
        }
      >
        {checklist.map((item, index) => (
          <ChecklistItemRow
            key={`${draft.checklistTemplateId} ${index}`}
            ref={index === firstPendingIndex ? blockerRef : undefined}
            item={item}
            isHighlighted={isBlocked && item.status === 'pending'}
            onChange={(newItem) => replaceItem(index, newItem)}
          />
        ))}
        {pendingCount > 1 && (
          <Stack style={{ paddingTop: spacing.xs }}>
            <Button
              label={t('jobs.checklist.checkRemaining')}
              icon="checkmark-done"
              variant="text"
              onPress={checkPendingItems}
            />
          </Stack>
        )}
      </ListCard>
      <LeakCheckCard
        ref={pendingCount === 0 ? blockerRef : undefined}
        details={details}
        leakCheck={draft.leakCheck}
        isBlocked={isBlocked}
        onChange={(leakCheck) => onChange({ leakCheck })}
      />
    </>
  );
}
