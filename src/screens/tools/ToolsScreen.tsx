import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { getPreference } from '@/database/preferences';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ToolsContent } from './ToolsContent';
import { SLIDER_PREFERENCE } from './toolsStore';
import { ToolsStoreProvider } from './ToolsStoreProvider';

export function ToolsScreen() {
  const { t } = useTranslation();
  const query = useDatabaseQuery([SLIDER_PREFERENCE.key], (session) =>
    getPreference(session, SLIDER_PREFERENCE),
  );
  if (!query.data) {
    return (
      <Screen title={t('common.tabs.Tools')} isTab>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <ToolsStoreProvider initialSliderState={query.data}>
      <ToolsContent />
    </ToolsStoreProvider>
  );
}
