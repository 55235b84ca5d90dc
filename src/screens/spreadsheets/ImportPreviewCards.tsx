import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { canAddCustomers, FREE_CUSTOMER_LIMIT } from '@/domain/proPolicy';
import { useCustomerCount } from '@/hooks/useCustomerCount';
import type { ChangeStatus, RecordKind } from '@/services/spreadsheets/importPlan';
import type { ImportPreview } from '@/services/spreadsheets/importSheet';
import { useProfile } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { RECORD_ICONS } from './recordIcons';

const SAMPLE_COUNT = 4;
const FIRST_ERROR_COUNT = 3;
const MORE_ERROR_COUNT = 50;
const STATUS_TONES = { added: 'success', updated: 'info', unchanged: 'neutral' } as const;
const STATUSES = ['added', 'updated', 'unchanged'] as const;

export function ImportPreviewCards({ preview: { changes, errors } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { proSource } = useProfile();
  const customerCount = useCustomerCount() ?? 0;
  const [visibleErrorCount, setVisibleErrorCount] = useState(FIRST_ERROR_COUNT);
  const kinds = [...new Set(changes.map((change) => change.kind))];
  const samples = changes.filter((change) => change.status !== 'unchanged').slice(0, SAMPLE_COUNT);
  const countChanges = (kind: RecordKind, status: ChangeStatus) =>
    changes.filter((change) => change.kind === kind && change.status === status).length;

  return (
    <>
      {!canAddCustomers(proSource, customerCount, countChanges('customers', 'added')) && (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={t('spreadsheets.preview.needsPro', { limit: FREE_CUSTOMER_LIMIT })}
        />
      )}
      {samples.length === 0 && <Notice message={t('spreadsheets.preview.nothingToImport')} />}
      {kinds.length > 0 && (
        <ListCard>
          {kinds.map((kind) => (
            <ListRow key={kind} icon={RECORD_ICONS[kind]} title={t(`spreadsheets.records.${kind}`)}>
              <Row gap="xs" wrap style={{ marginTop: spacing.xs }}>
                {STATUSES.filter((status) => countChanges(kind, status) > 0).map((status) => (
                  <Badge
                    key={status}
                    tone={STATUS_TONES[status]}
                    label={t(`spreadsheets.preview.status.${status}`, {
                      total: countChanges(kind, status),
                    })}
                  />
                ))}
              </Row>
            </ListRow>
          ))}
        </ListCard>
      )}
      {errors.length > 0 && (
        <ListCard title={t('spreadsheets.preview.errorCount', { count: errors.length })}>
          {errors.slice(0, visibleErrorCount).map(({ rowNumber, message }) => (
            <ListRow
              key={rowNumber}
              icon="alert-circle"
              tone="danger"
              title={t('spreadsheets.row', { rowNumber })}
              subtitle={message}
            />
          ))}
          {errors.length > visibleErrorCount && (
            <ListRow
              title={t('spreadsheets.preview.showMore')}
              titleColor="primary"
              trailing={null}
              onPress={() => setVisibleErrorCount(visibleErrorCount + MORE_ERROR_COUNT)}
            />
          )}
        </ListCard>
      )}
      {samples.length > 0 && (
        <ListCard title={t('spreadsheets.preview.samples')}>
          {samples.map(({ kind, title, listDetails }, index) => (
            <ListRow
              key={index}
              icon={RECORD_ICONS[kind]}
              tone="neutral"
              title={title}
              subtitle={listDetails().filter(Boolean).join(' · ')}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
