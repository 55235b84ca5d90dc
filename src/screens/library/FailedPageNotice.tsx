import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { listFailedPageNumbers } from '@/database/manualPages';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { createStyles, radius, spacing } from '@/theme';

import { useIndexingRetry } from './useIndexingRetry';

/** Floats over a page that could not be read: resizing the PDF view would move its content. */
export function FailedPageNotice({ manualId, pageNumber }: { manualId: string; pageNumber: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const retryAction = useIndexingRetry(manualId);
  const { data: failedPageNumbers } = useDatabaseQuery(['failedPages', manualId], (session) =>
    listFailedPageNumbers(session, manualId),
  );
  if (!failedPageNumbers?.includes(pageNumber)) return null;
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon name="warning" size={18} color="warning" />
      <AppText variant="label" color="warning" style={styles.text}>
        {t('library.indexing.pageFailed')}
      </AppText>
      <Button label={t('common.retry')} variant="text" onPress={retryAction.run} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
