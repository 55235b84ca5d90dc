import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryCard } from '@/components/QueryCard';
import { Row } from '@/components/Row';
import { listJobPartLines, setJobPartQty } from '@/database/jobParts';
import { isNegativeQty, type PartLine, subtractQuantities } from '@/domain/part';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';

import { PartLineRow } from './PartLineRow';

/** The editable lines of an open job. */
export function JobPartLines({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormats();
  const { database } = useServiceContext();
  const query = useDatabaseQuery(['jobPartLines', jobId], (session) =>
    listJobPartLines(session, jobId),
  );

  function renderLine(line: PartLine) {
    const { stockQty } = line;
    const hasShortage = stockQty !== null && isNegativeQty(subtractQuantities(stockQty, line.qty));
    return (
      <PartLineRow
        key={line.id}
        line={line}
        detail={
          stockQty === null
            ? t('parts.job.deletedPart')
            : t('parts.stockQty', { qty: formatQuantity(stockQty) })
        }
        onChangeQty={(qty) =>
          database.runTransaction((session) => setJobPartQty(session, jobId, line.id, qty))
        }
      >
        {hasShortage && (
          <Row>
            <Badge label={t('parts.job.shortage')} tone="warning" icon="warning" />
          </Row>
        )}
      </PartLineRow>
    );
  }

  return (
    <QueryCard title={t('parts.job.title')} query={query}>
      {(lines) => (
        <ListCard title={t('parts.job.title')}>
          {lines.map(renderLine)}
          {lines.length === 0 && (
            <ListRow
              icon="cube-outline"
              tone="neutral"
              title={t('parts.job.emptyTitle')}
              subtitle={t('parts.job.emptyMessage')}
            />
          )}
        </ListCard>
      )}
    </QueryCard>
  );
}
