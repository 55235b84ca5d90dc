import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { listRefrigerantTotals } from '@/database/logbook';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { shareRefrigerantTotals } from '@/services/shareRefrigerantTotals';

import { RefrigerantTotalCard } from './RefrigerantTotalCard';

export function RefrigerantTotalsScreen({ navigation }: ScreenProps<'RefrigerantTotals'>) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const exportTotals = useAction((year: number) => shareRefrigerantTotals(context, year));
  const query = useDatabaseQuery(['refrigerantTotals'], listRefrigerantTotals);
  const years = [...new Set(query.data?.map((total) => total.year))];
  const year = chosenYear ?? years[0];
  const title = t('logbook.totals.title');

  return (
    <QueryScreen title={title} query={query}>
      {(totals) =>
        year === undefined ? (
          <Screen title={title}>
            <EmptyState
              icon="flask-outline"
              title={t('logbook.totals.emptyTitle')}
              message={t('logbook.totals.emptyMessage')}
            >
              <Button
                label={t('jobs.start.title')}
                icon="add"
                onPress={() => navigation.navigate('NewJob', {})}
              />
            </EmptyState>
          </Screen>
        ) : (
          <Screen
            title={title}
            footer={
              <Button
                label={t('logbook.totals.export', { year })}
                icon="share-outline"
                isLoading={exportTotals.isRunning}
                onPress={() => exportTotals.run(year)}
              />
            }
          >
            <ChipGroup
              label={t('logbook.totals.year')}
              options={years.map((value) => ({ value, label: String(value) }))}
              value={year}
              onChange={setChosenYear}
            />
            {totals
              .filter((total) => total.year === year)
              .map((total) => (
                <RefrigerantTotalCard key={total.refrigerantCode} total={total} />
              ))}
            <Notice tone="neutral" message={t('logbook.totals.note')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
