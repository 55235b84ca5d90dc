import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import {
  EXPORT_KINDS,
  type ExportKind,
  exportSpreadsheet,
} from '@/services/spreadsheets/exportSpreadsheet';
import { runWithProgress } from '@/stores/dialogStore';

import { RECORD_ICONS } from './recordIcons';

const IMPORT_KINDS = ['customers', 'parts'] as const;

export function SpreadsheetsScreen({ navigation }: ScreenProps<'Spreadsheets'>) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const exportAction = useAction((kind: ExportKind) =>
    runWithProgress(t('spreadsheets.export.progress'), () => exportSpreadsheet(context, kind)),
  );

  return (
    <Screen title={t('settings.more.spreadsheets')}>
      <ListCard title={t('spreadsheets.import.title')}>
        {IMPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={RECORD_ICONS[kind]}
            tone="success"
            title={t(`spreadsheets.import.${kind}.title`)}
            onPress={() => navigation.navigate('SpreadsheetImport', { kind })}
          />
        ))}
      </ListCard>
      <ListCard title={t('spreadsheets.export.title')}>
        {EXPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={RECORD_ICONS[kind]}
            title={t(`spreadsheets.records.${kind}`)}
            trailing={<Icon name="share-outline" color="primary" />}
            onPress={() => exportAction.run(kind)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('spreadsheets.export.hint')}
      </AppText>
    </Screen>
  );
}
