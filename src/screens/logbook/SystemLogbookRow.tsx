import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { getLogbookSummary } from '@/database/logbook';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormats } from '@/stores/profileStore';

export function SystemLogbookRow({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { data: summary } = useDatabaseQuery(['logbookSummary', systemId], (session) =>
    getLogbookSummary(session, systemId),
  );

  function describeSummary() {
    if (!summary?.entryCount) return t('logbook.rowHint');
    const recordCount = t('logbook.recordCount', { count: summary.entryCount });
    if (!summary.lastLeakCheckDate) return recordCount;
    return `${recordCount} · ${t('logbook.checkedOn', { date: formatDate(summary.lastLeakCheckDate) })}`;
  }

  return (
    <ListRow
      icon="reader"
      title={t('logbook.title')}
      subtitle={describeSummary()}
      onPress={() => navigation.navigate('Logbook', { systemId })}
    />
  );
}
