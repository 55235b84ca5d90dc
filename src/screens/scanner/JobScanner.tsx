import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { addJobPart } from '@/database/jobParts';
import { useServiceContext } from '@/hooks/useServiceContext';

import { JobPartLines } from '../parts/JobPartLines';
import { PartScanner } from './PartScanner';

/** Each scan is saved to the job at once, so leaving loses nothing. */
export function JobScanner({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  return (
    <Screen
      title={t('scanner.jobTitle')}
      isScrollable={false}
      footer={<Button label={t('common.done')} icon="checkmark" onPress={navigation.goBack} />}
    >
      <PartScanner
        isCounting
        onPart={(part) =>
          database.runTransaction((session) => addJobPart(session, jobId, part.id, '1'))
        }
      >
        <JobPartLines jobId={jobId} />
      </PartScanner>
    </Screen>
  );
}
