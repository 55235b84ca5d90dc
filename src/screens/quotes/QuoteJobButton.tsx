import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { listCustomerSystems } from '@/database/systems';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { QuoteDetails } from '@/services/quoteDetails';
import { startQuoteJob } from '@/services/quoteJobs';
import { showChoice, showConfirm } from '@/stores/dialogStore';

import { JOB_KIND_ICONS } from '../jobs/jobKindIcons';
import { SystemPicker } from '../systems/SystemPicker';
import type { QuoteEditorState } from './useQuoteEditor';

const QUOTED_JOB_KINDS = ['repair', 'installation', 'service'] as const;

interface QuoteJobButtonProps {
  details: QuoteDetails;
  editor: QuoteEditorState;
}

/** Starts the job of an accepted quote, or opens the one that it started. */
export function QuoteJobButton({ details, editor }: QuoteJobButtonProps) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  const [isPickingSystem, setIsPickingSystem] = useState(false);
  const { quote, startedJob } = details;
  const { customerId } = quote;

  async function startJobOnSystem(system: System) {
    const kind = await showChoice({
      title: t('jobs.start.kind'),
      message: system.label,
      choices: QUOTED_JOB_KINDS.map((value) => ({
        value,
        label: t(`jobs.kind.${value}`),
        description: t(`jobs.kindHint.${value}`),
        icon: JOB_KIND_ICONS[value],
      })),
    });
    if (!kind) return;
    const jobId = await startQuoteJob(context, quote.id, { systemId: system.id, kind });
    navigation.navigate('Job', { jobId });
  }

  async function offerNewSystem() {
    const isConfirmed = await showConfirm({
      title: t('quotes.noSystem.title'),
      message: t('quotes.noSystem.message'),
      confirmLabel: t('systems.add'),
      icon: 'snow',
    });
    if (isConfirmed) navigation.navigate('SystemEditor', { customerId });
  }

  const start = useAction(async (system: System | null) => {
    Keyboard.dismiss();
    setIsPickingSystem(false);
    if (!editor.validateFields()) return;
    await editor.flushChanges();
    if (system) return startJobOnSystem(system);
    const systems = await listCustomerSystems(context.database, customerId);
    if (systems.length === 0) await offerNewSystem();
    else setIsPickingSystem(true);
  });

  if (startedJob) {
    return (
      <Button
        label={t('quotes.openJob')}
        icon="construct"
        onPress={() => navigation.navigate('Job', { jobId: startedJob.id })}
      />
    );
  }
  return (
    <>
      <Button
        label={t('jobs.start.button')}
        icon="play"
        onPress={() => start.run(details.system)}
      />
      {isPickingSystem && (
        <SystemPicker
          customerId={customerId}
          onSelect={start.run}
          onClose={() => setIsPickingSystem(false)}
        />
      )}
    </>
  );
}
