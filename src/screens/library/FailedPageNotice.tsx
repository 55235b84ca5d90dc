import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { listFailedPageNumbers } from '@/database/manualPages';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { createStyles, spacing } from '@/theme';

import { useIndexingRetry } from './useIndexingRetry';

interface FailedPageNoticeProps {
  manualId: string;
  pageNumber: number;
  /** For a PDF, whose view would jump if the notice resized it during a scroll. */
  isFloating: boolean;
}

export function FailedPageNotice({ manualId, pageNumber, isFloating }: FailedPageNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const retryAction = useIndexingRetry(manualId);
  const { data: failedPageNumbers } = useDatabaseQuery(['failedPages', manualId], (session) =>
    listFailedPageNumbers(session, manualId),
  );
  if (!failedPageNumbers?.includes(pageNumber)) return null;
  return (
    <Row gap="sm" style={[styles.notice, isFloating && styles.floating]}>
      <Icon name="warning" size={18} color="warning" />
      <AppText variant="label" color="warning" style={styles.text}>
        {t('library.indexing.pageFailed')}
      </AppText>
      <Button label={t('common.retry')} variant="text" onPress={retryAction.run} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: { paddingLeft: spacing.lg, backgroundColor: colors.warningTint },
  floating: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
