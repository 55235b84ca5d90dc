import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { loadSystemEditorData } from '@/database/customerOverview';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { SystemForm } from './SystemForm';

export function SystemEditorScreen({ navigation, route }: ScreenProps<'SystemEditor'>) {
  const { customerId, systemId, duplicatedSystemId, startsJob } = route.params;
  const { t } = useTranslation();
  const title = t(systemId ? 'systems.edit' : 'systems.new');
  const query = useDatabaseQuery(['systemEditor', route.params], (session) =>
    loadSystemEditorData(session, route.params),
  );

  function leaveEditor(savedId: string) {
    // Reuses a NewJob route lower in the stack, and otherwise replaces the editor with one.
    if (startsJob) navigation.popTo('NewJob', { customerId });
    else if (systemId) navigation.goBack();
    // Replaces the original's screen, so that Back does not walk through every duplicate.
    else if (duplicatedSystemId) navigation.popTo('System', { systemId: savedId });
    else navigation.replace('System', { systemId: savedId });
  }

  return (
    <QueryScreen title={title} query={query}>
      {(data) => (
        <SystemForm {...data} title={title} editorParams={route.params} onSaved={leaveEditor} />
      )}
    </QueryScreen>
  );
}
