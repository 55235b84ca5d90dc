import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { listAttachments } from '@/database/attachments';
import { findOwnerName } from '@/database/customerOverview';
import { ATTACHMENT_CATEGORIES, type AttachmentCategory } from '@/domain/attachment';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/routes';

import { AttachmentDetailsSheet } from './AttachmentDetailsSheet';
import { AttachmentRow } from './AttachmentRow';
import { type AddedAttachments, useAddAttachments } from './useAddAttachments';
import { useAttachmentCounts } from './useAttachmentCounts';

export function ArchiveScreen({ route }: ScreenProps<'Archive'>) {
  const owner = route.params;
  const { t } = useTranslation();
  const [chosenCategory, setChosenCategory] = useState<AttachmentCategory | null>(null);
  const [added, setAdded] = useState<AddedAttachments | null>(null);
  const { categoryCounts } = useAttachmentCounts(owner);
  const usedCategories = ATTACHMENT_CATEGORIES.filter((candidate) =>
    categoryCounts.some(({ category }) => category === candidate),
  );
  // Deleting or moving a category's last file ends its filter.
  const category = usedCategories.find((candidate) => candidate === chosenCategory) ?? null;

  const { data: ownerName } = useDatabaseQuery(['archiveOwner', owner], (session) =>
    findOwnerName(session, owner),
  );
  const query = usePagedQuery(['attachments', owner, category], (session, page) =>
    listAttachments(session, owner, category, page),
  );
  const addAttachments = useAddAttachments(owner, category ?? 'other');
  const add = useAction(async () => {
    const attachments = await addAttachments();
    setAdded(attachments);
    // The new files must stay in view whichever category they are given.
    if (attachments) setChosenCategory(null);
  });

  const categoryFilter = (
    <ChipGroup<AttachmentCategory | 'all'>
      label={t('archive.details.category')}
      options={[
        { value: 'all', label: t('archive.allCategories') },
        ...usedCategories.map((value) => ({ value, label: t(`archive.category.${value}`) })),
      ]}
      value={category ?? 'all'}
      onChange={(value) => setChosenCategory(value === 'all' ? null : value)}
    />
  );

  return (
    <Screen
      title={t('archive.title')}
      subtitle={ownerName ?? undefined}
      isScrollable={false}
      footer={<Button label={t('archive.add')} icon="add" onPress={add.run} />}
    >
      <PagedList
        query={query}
        header={usedCategories.length > 1 ? categoryFilter : undefined}
        renderRow={(attachment) => <AttachmentRow attachment={attachment} />}
        emptyState={
          <EmptyState
            icon="folder-open"
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
          />
        }
      />
      {added && <AttachmentDetailsSheet {...added} onClose={() => setAdded(null)} />}
    </Screen>
  );
}
