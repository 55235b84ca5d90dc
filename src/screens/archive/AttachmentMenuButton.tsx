import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import { useDeleteMenuItem } from '@/components/useDeleteMenuItem';
import type { Attachment } from '@/domain/attachment';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteAttachment } from '@/services/attachments';

import { confirmDeletion } from '../customers/confirmDeletion';
import { AttachmentDetailsSheet } from './AttachmentDetailsSheet';

export function AttachmentMenuButton({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [isEditing, setIsEditing] = useState(false);
  const deleteItem = useDeleteMenuItem({
    label: t('archive.delete'),
    requestConfirmation: () => confirmDeletion(t, attachment.title),
    deleteRecord: () => deleteAttachment(context, attachment.id),
    successMessage: t('archive.deleted'),
  });
  return (
    <>
      <MenuButton
        title={attachment.title}
        items={[
          { label: t('archive.edit'), icon: 'create', onSelect: () => setIsEditing(true) },
          deleteItem,
        ]}
      />
      {isEditing && (
        <AttachmentDetailsSheet
          ids={[attachment.id]}
          details={attachment}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
