import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { MenuButton, type MenuItem } from '@/components/MenuButton';
import { Screen } from '@/components/Screen';
import { canFinishVisit, listRemainingEntries, type Visit } from '@/domain/visit';
import { useShareDocument } from '@/hooks/useShareDocument';
import { SignatureRecordCard } from '@/screens/jobs/SignatureRecordCard';
import { SharePdfButton } from '@/screens/jobs/SharePdfButton';

import { useVisitActions } from './useVisitActions';
import { VisitEntryRow } from './VisitEntryRow';
import { VisitProgressCard } from './VisitProgressCard';

export function VisitView({ visit, customerName }: { visit: Visit; customerName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareVisitReport, isRunning } = useShareDocument();
  const { openEntry, skipEntries, finishUnsigned, cancel } = useVisitActions(visit);
  const isFinished = visit.doneDate !== null;
  const remainingEntries = listRemainingEntries(visit.entries);
  const nextEntry =
    remainingEntries.find(({ status }) => status === 'inProgress') ?? remainingEntries[0];

  const skipLabel = t('visits.skip.remaining');
  const skipItem: MenuItem = {
    label: skipLabel,
    icon: 'play-skip-forward',
    onSelect: () => skipEntries.run(remainingEntries, skipLabel),
  };
  const cancelItem: MenuItem = {
    label: t('visits.cancel.button'),
    icon: 'close-circle',
    isDestructive: true,
    onSelect: cancel.run,
  };
  const menuItems = nextEntry ? [skipItem, cancelItem] : [cancelItem];

  function renderFooter() {
    if (isFinished) {
      return (
        <SharePdfButton
          label={t('visits.shareReport')}
          isLoading={isRunning}
          onPress={() => shareVisitReport(visit.id)}
        />
      );
    }
    if (nextEntry) {
      return (
        <Button
          label={t('jobs.nextStep', { step: nextEntry.systemLabel })}
          trailingIcon="arrow-forward"
          onPress={() => openEntry.run(nextEntry)}
        />
      );
    }
    if (!canFinishVisit(visit.entries)) {
      return (
        <Button label={t('visits.cancel.button')} variant="dangerSecondary" onPress={cancel.run} />
      );
    }
    return (
      <>
        <Button
          label={t('jobs.signature.unavailable')}
          variant="text"
          onPress={finishUnsigned.run}
        />
        <Button
          label={t('jobs.signature.collect')}
          icon="create"
          onPress={() =>
            navigation.navigate('Signature', { ownerType: 'visit', ownerId: visit.id })
          }
        />
      </>
    );
  }

  return (
    <Screen
      title={t('visits.title')}
      subtitle={customerName}
      actions={!isFinished && <MenuButton title={t('visits.title')} items={menuItems} />}
      footer={renderFooter()}
    >
      <VisitProgressCard visit={visit} />
      {isFinished && <SignatureRecordCard {...visit} isCustomerUnavailable />}
      <ListCard>
        {visit.entries.map((entry) => (
          <VisitEntryRow
            key={entry.id}
            entry={entry}
            onOpen={isFinished && !entry.jobId ? undefined : () => openEntry.run(entry)}
            onSkip={
              remainingEntries.includes(entry)
                ? () =>
                    skipEntries.run([entry], t('visits.skip.system', { system: entry.systemLabel }))
                : undefined
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
