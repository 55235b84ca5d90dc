import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ToolsContent } from './ToolsContent';
import { loadSliderState, SLIDER_PREFERENCE } from './toolsStore';
import { ToolsStoreProvider } from './ToolsStoreProvider';

export function ToolsScreen() {
  const { t } = useTranslation();
  const query = useDatabaseQuery([SLIDER_PREFERENCE.key], loadSliderState);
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
