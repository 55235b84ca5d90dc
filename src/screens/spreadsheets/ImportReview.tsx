import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { hasKeyColumn } from '@/domain/spreadsheets/columns';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import {
  type ImportSettings,
  importSheet,
  previewImport,
} from '@/services/spreadsheets/importSheet';
import type { Spreadsheet } from '@/services/spreadsheets/readSpreadsheet';
import { runWithProgress } from '@/stores/dialogStore';

import { ColumnMappingCard } from './ColumnMappingCard';
import { ConventionCard } from './ConventionCard';
import { ImportPreviewCards } from './ImportPreviewCards';

export function ImportReview({
  fileName,
  spreadsheet,
}: {
  fileName: string;
  spreadsheet: Spreadsheet;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { kind, sheets } = spreadsheet;
  const [settings, setSettings] = useState<ImportSettings>({
    kind,
    sheet: sheets[0],
    headerRowIndex: sheets[0].headerRowIndex,
    mapping: sheets[0].mapping,
    decimalSeparator: null,
    dateOrder: null,
  });
  const changeSettings = (changes: Partial<ImportSettings>) =>
    setSettings({ ...settings, ...changes });
  const isKeyMapped = hasKeyColumn(settings.mapping);
  const {
    data: preview,
    error,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: ['importPreview', { ...settings, sheet: settings.sheet.name }],
    queryFn: () => previewImport(context, settings),
    enabled: isKeyMapped,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const importAction = useAction(async () => {
    await runWithProgress(t('spreadsheets.import.progress'), (reportProgress) =>
      importSheet(context, settings, reportProgress),
    );
    navigation.navigate(
      'Tabs',
      { screen: kind === 'parts' ? 'Parts' : 'Customers' },
      { pop: true },
    );
    showToast(t('spreadsheets.import.done'));
  });

  const needsConvention =
    (preview?.ambiguousNumber && !settings.decimalSeparator) ||
    (preview?.ambiguousDate && !settings.dateOrder);
  const hasChanges = preview?.changes.some(({ status }) => status !== 'unchanged');
  const errorCount = isKeyMapped ? (preview?.errors.length ?? 0) : 0;
  return (
    <Screen
      title={t(`spreadsheets.import.${kind}.title`)}
      subtitle={fileName}
      footer={
        <Button
          label={
            errorCount > 0
              ? t('spreadsheets.import.confirmSkipping', { count: errorCount })
              : t('spreadsheets.import.confirm')
          }
          isLoading={isFetching}
          disabled={!isKeyMapped || !hasChanges || Boolean(needsConvention)}
          onPress={importAction.run}
        />
      }
    >
      {isKeyMapped ? (
        <QueryContent query={{ data: preview, error, reload: () => void refetch() }}>
          {(loadedPreview) => (
            <>
              <ConventionCard
                preview={loadedPreview}
                conventions={settings}
                onChange={changeSettings}
              />
              <ImportPreviewCards preview={loadedPreview} />
            </>
          )}
        </QueryContent>
      ) : (
        <Notice tone="warning" message={t(`spreadsheets.import.${kind}.missingKey`)} />
      )}
      <ColumnMappingCard spreadsheet={spreadsheet} settings={settings} onChange={changeSettings} />
    </Screen>
  );
}
