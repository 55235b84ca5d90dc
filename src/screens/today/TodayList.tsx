import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Stack } from '@/components/Stack';
import type { DueScope } from '@/domain/dueItem';
import { useCustomerCount } from '@/hooks/useCustomerCount';
import { spacing } from '@/theme';

import { BackupPrompt } from '../backup/BackupPrompt';
import { OpenJobsCard } from '../jobs/OpenJobsCard';
import { NotificationPrompt } from '../reminders/NotificationPrompt';
import { GettingStartedCard } from './GettingStartedCard';
import { NothingDueCard } from './NothingDueCard';
import { PlansOfferCard } from './PlansOfferCard';
import { TodayEmptyState } from './TodayEmptyState';
import type { TodayFilter } from './todayEntries';
import { TodayEntryView } from './TodayEntryView';
import { useTodayEntries } from './useTodayEntries';

interface TodayListProps {
  scope: DueScope;
  filter: TodayFilter;
  onShowReminders(): void;
}

export function TodayList({ scope, filter, onShowReminders }: TodayListProps) {
  const query = useTodayEntries(scope, filter);
  const customerCount = useCustomerCount();
  const entries = (!query.error && query.data) || [];
  const isFreeTier = !scope.includesPlans;
  const isUnfiltered = isFreeTier || filter === 'all';
  const isFirstUse = isUnfiltered && customerCount === 0;
  const hasOpenReminder = entries.some(
    (entry) => entry.type === 'reminder' && !entry.reminder.done,
  );

  // Any card may render nothing. The empty first child gives the first visible one its gap.
  const header = (
    <Stack gap="md">
      <View />
      {filter === 'all' && !query.error && <OpenJobsCard />}
      {isUnfiltered && <BackupPrompt />}
      {hasOpenReminder && <NotificationPrompt />}
    </Stack>
  );
  const footer = (
    <Stack gap="md" style={styles.entry}>
      <QueryContent query={query}>
        {({ length }) => (
          <>
            {length === 0 &&
              (isFirstUse ? <NothingDueCard /> : <TodayEmptyState filter={filter} />)}
            {isFirstUse && <GettingStartedCard />}
            {isFreeTier && <PlansOfferCard />}
          </>
        )}
      </QueryContent>
    </Stack>
  );

  return (
    <FlashList
      // Each filter starts at the top.
      key={filter}
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => (
        <View style={styles.entry}>
          <TodayEntryView entry={item} today={scope.today} onShowReminders={onShowReminders} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  entry: { paddingTop: spacing.md },
});
