import { useTranslation } from 'react-i18next';

import { getCustomer } from '@/database/customers';
import { getSystem } from '@/database/systems';
import { QueryScreen } from '@/components/QueryScreen';
import type { Session } from '@/database/connection';
import { findJob } from '@/database/jobs';
import { findVisit } from '@/database/visits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps, StackRoutes } from '@/routes';
import { signJob } from '@/services/jobFiles';
import { finishVisit } from '@/services/visits';

import { SignatureForm } from './SignatureForm';

async function loadSigner(session: Session, { ownerType, ownerId }: StackRoutes['Signature']) {
  const owner = await (ownerType === 'job' ? findJob : findVisit)(session, ownerId);
  if (!owner) return null;
  const { customerId } = 'systemId' in owner ? await getSystem(session, owner.systemId) : owner;
  const { name, contactName } = await getCustomer(session, customerId);
  return { customerName: name, signerName: owner.signerName || contactName };
}

export function SignatureScreen({ route: { params } }: ScreenProps<'Signature'>) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const query = useDatabaseQuery(['signer', params], (session) => loadSigner(session, params));
  const isJob = params.ownerType === 'job';
  return (
    <QueryScreen title={t('jobs.signature.title')} query={query}>
      {(signer) => (
        <SignatureForm
          {...signer}
          saveLabel={t(isJob ? 'jobs.signature.save' : 'visits.signAndFinish')}
          onSave={(signature) =>
            (isJob ? signJob : finishVisit)(context, params.ownerId, signature)
          }
        />
      )}
    </QueryScreen>
  );
}
