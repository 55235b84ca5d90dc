import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Job } from '@/domain/job';

import { SignaturePreview } from './SignaturePreview';

type SignatureRecord = Pick<Job, 'signaturePath' | 'signerName' | 'isCustomerUnavailable'>;

export function SignatureRecordCard(record: SignatureRecord) {
  const { signaturePath, signerName, isCustomerUnavailable } = record;
  const { t } = useTranslation();
  return (
    <Card title={t('jobs.signature.title')}>
      {signaturePath ? (
        <SignaturePreview path={signaturePath} signerName={signerName} />
      ) : (
        <AppText color="textSecondary">
          {t(isCustomerUnavailable ? 'jobs.signature.unavailable' : 'jobs.signature.missing')}
        </AppText>
      )}
    </Card>
  );
}
