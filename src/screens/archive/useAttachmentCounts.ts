import { countAttachmentsByCategory } from '@/database/attachments';
import type { AttachmentOwner } from '@/domain/attachment';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useAttachmentCounts(owner: AttachmentOwner) {
  const { data: categoryCounts = [] } = useDatabaseQuery(['attachmentCounts', owner], (session) =>
    countAttachmentsByCategory(session, owner),
  );
  return {
    categoryCounts,
    totalCount: categoryCounts.reduce((total, { count }) => total + count, 0),
  };
}
