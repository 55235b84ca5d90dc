import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ScreenProps } from '@/routes';
import { readSpreadsheet, type Spreadsheet } from '@/services/spreadsheets/readSpreadsheet';
import { runWithProgress } from '@/stores/dialogStore';

import { ImportReview } from './ImportReview';

export function SpreadsheetImportScreen({ route }: ScreenProps<'SpreadsheetImport'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { documentPicker, fileStore } = useServiceContext().device;
  const [file, setFile] = useState<{ name: string; spreadsheet: Spreadsheet } | null>(null);
  const pickAction = useAction(async () => {
    // Providers label CSV in several ways, so the content decides.
    const picked = await documentPicker.pickDocument({ mimeTypes: ['*/*'] });
    if (!picked) return;
    const spreadsheet = await runWithProgress(t('spreadsheets.import.reading'), () =>
      readSpreadsheet(fileStore, picked.path, kind).finally(() => fileStore.delete(picked.path)),
    );
    setFile({ name: picked.name, spreadsheet });
  });

  if (file) return <ImportReview fileName={file.name} spreadsheet={file.spreadsheet} />;
  return (
    <Screen
      title={t(`spreadsheets.import.${kind}.title`)}
      footer={
        <Button
          label={t('spreadsheets.import.chooseFile')}
          icon="folder-open-outline"
          isLoading={pickAction.isRunning}
          onPress={pickAction.run}
        />
      }
    >
      <EmptyState
        icon="grid"
        tone="success"
        title={t('spreadsheets.import.introTitle')}
        message={t(`spreadsheets.import.${kind}.layout`)}
      >
        <Notice message={t(`spreadsheets.import.${kind}.rule`)} />
      </EmptyState>
    </Screen>
  );
}
