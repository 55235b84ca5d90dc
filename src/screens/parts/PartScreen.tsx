import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Stack } from '@/components/Stack';
import { findPart } from '@/database/parts';
import { listStockMovements } from '@/database/stockMovements';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/routes';

import { PartMenuButton } from './PartMenuButton';
import { PartSummaryCard } from './PartSummaryCard';
import { PartSystemsCard } from './PartSystemsCard';
import { StockButtons } from './StockButtons';
import { StockMovementRow } from './StockMovementRow';

export function PartScreen({ route }: ScreenProps<'Part'>) {
  const { partId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['part', partId], (session) => findPart(session, partId));
  const movements = usePagedQuery(['stockMovements', partId], (session, page) =>
    listStockMovements(session, partId, page),
  );

  return (
    <QueryScreen title={t('parts.title')} query={query}>
      {(part) => (
        <Screen
          title={part.name}
          subtitle={part.code}
          isScrollable={false}
          actions={<PartMenuButton part={part} />}
          footer={<StockButtons part={part} />}
        >
          <PagedList
            query={movements}
            renderRow={(movement) => <StockMovementRow movement={movement} />}
            header={
              <Stack gap="md">
                <PartSummaryCard part={part} />
                <PartSystemsCard partId={partId} />
                <SectionTitle title={t('parts.movements.title')} />
              </Stack>
            }
            emptyState={
              <Card>
                <AppText variant="caption" color="textSecondary">
                  {t('parts.movements.empty')}
                </AppText>
              </Card>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
