import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SharePdfButton } from '@/screens/jobs/SharePdfButton';
import { Chip } from '@/components/Chip';
import { QueryScreen } from '@/components/QueryScreen';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { getLogbookSummary } from '@/database/logbook';
import { findSystem } from '@/database/systems';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useShareDocument } from '@/hooks/useShareDocument';
import type { ScreenProps } from '@/routes';
import { useFormats } from '@/stores/profileStore';

import { LogbookRecords } from './LogbookRecords';
import { ReadingTrends } from './ReadingTrends';

const SECTIONS = ['records', 'trends'] as const;

export function LogbookScreen({ route }: ScreenProps<'Logbook'>) {
  const { systemId } = route.params;
  const { t } = useTranslation();
  const { mass } = useFormats();
  const { shareLogbook, isRunning } = useShareDocument();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('records');
  const query = useDatabaseQuery(['logbook', systemId], async (session) => {
    const system = await findSystem(session, systemId);
    return system && { system, summary: await getLogbookSummary(session, systemId) };
  });

  const sectionChips = (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('logbook.title')}>
      {SECTIONS.map((name) => (
        <Chip
          key={name}
          label={t(`logbook.sections.${name}`)}
          isOnHeader
          isSelected={name === section}
          onPress={() => setSection(name)}
        />
      ))}
    </Row>
  );
  const shareButton = (
    <SharePdfButton
      label={t('logbook.share')}
      isLoading={isRunning}
      onPress={() => shareLogbook(systemId)}
    />
  );

  return (
    <QueryScreen title={t('logbook.title')} query={query}>
      {({ system: { label, refrigerantCode, chargeKg }, summary }) => (
        <Screen
          title={t('logbook.title')}
          subtitle={[label, refrigerantCode, chargeKg !== null && mass.format(chargeKg)]
            .filter(Boolean)
            .join(' · ')}
          headerContent={sectionChips}
          isScrollable={section === 'trends'}
          footer={section === 'records' && summary.entryCount > 0 && shareButton}
        >
          {section === 'records' ? (
            <LogbookRecords systemId={systemId} summary={summary} />
          ) : (
            <ReadingTrends systemId={systemId} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
