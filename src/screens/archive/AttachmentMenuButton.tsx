import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/ToastHost';
import type { Attachment } from '@/domain/attachment';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteAttachment } from '@/services/attachments';
import { showChoice } from '@/stores/dialogStore';

import { confirmDeletion } from '../customers/confirmDeletion';
import { AttachmentDetailsSheet } from './AttachmentDetailsSheet';

export function AttachmentMenuButton({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const [isEditing, setIsEditing] = useState(false);

  const openMenu = useAction(async () => {
    const choice = await showChoice<'edit' | 'delete'>({
      title: attachment.title,
      choices: [
        { value: 'edit', label: t('archive.edit'), icon: 'create' },
        { value: 'delete', label: t('archive.delete'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'edit') setIsEditing(true);
    if (choice === 'delete' && (await confirmDeletion(t, attachment.title))) {
      await deleteAttachment(context, attachment.id);
      navigation.goBack();
      showToast(t('archive.deleted'));
    }
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        variant="header"
        onPress={openMenu.run}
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
