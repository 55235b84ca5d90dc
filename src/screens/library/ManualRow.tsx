import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { Manual } from '@/domain/manual';
import { spacing } from '@/theme';

import { IndexingProgress } from './IndexingProgress';

interface ManualRowProps {
  manual: Manual;
  hasChevron?: boolean;
  onPress(): void;
}

export function ManualRow({ manual, hasChevron = true, onPress }: ManualRowProps) {
  const { t } = useTranslation();
  const { title, pdfPath, pageCount, pendingPageCount, failedPageCount } = manual;
  const kind = pdfPath === null ? 'photos' : 'pdf';
  return (
    <ListRow
      title={title}
      subtitle={`${t(`library.kind.${kind}`)} · ${t('library.pageCount', { count: pageCount })}`}
      icon={kind === 'pdf' ? 'document-text' : 'images'}
      trailing={hasChevron ? undefined : null}
      onPress={onPress}
    >
      {pendingPageCount + failedPageCount > 0 && (
        <Stack style={{ marginTop: spacing.xs }}>
          {pendingPageCount > 0 ? (
            <IndexingProgress manual={manual} />
          ) : (
            <Row>
              <Badge
                label={t('library.indexing.failed', { count: failedPageCount })}
                tone="warning"
                icon="warning"
              />
            </Row>
          )}
        </Stack>
      )}
    </ListRow>
  );
}
