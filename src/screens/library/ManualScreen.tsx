import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { findManual, listPageImagePaths } from '@/database/manuals';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { ManualViewer } from './ManualViewer';

export function ManualScreen({ route }: ScreenProps<'Manual'>) {
  const { t } = useTranslation();
  const { manualId, pageNumber } = route.params;
  const query = useDatabaseQuery(['manual', manualId], async (session) => {
    const manual = await findManual(session, manualId);
    const imagePaths = manual?.pdfPath === null ? await listPageImagePaths(session, manualId) : [];
    return manual && { manual, imagePaths };
  });
  return (
    <QueryScreen title={t('library.manual')} query={query}>
      {({ manual, imagePaths }) => (
        <ManualViewer
          key={`${manual.id} ${pageNumber}`}
          manual={manual}
          imagePaths={imagePaths}
          initialPageNumber={pageNumber ?? manual.lastPageNumber}
        />
      )}
    </QueryScreen>
  );
}
