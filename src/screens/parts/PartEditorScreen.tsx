import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { findPart } from '@/database/parts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';

import { PartForm } from './PartForm';

export function PartEditorScreen({ navigation, route }: ScreenProps<'PartEditor'>) {
  const { partId, barcode, returnsToCaller = false } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['editedPart', partId], async (session) =>
    partId ? findPart(session, partId) : null,
  );

  if (partId === undefined) {
    return (
      <PartForm
        initialBarcode={barcode}
        qtyHint={returnsToCaller ? t('parts.editor.qtyBeforeScan') : undefined}
        onSaved={(newPartId) =>
          returnsToCaller ? navigation.goBack() : navigation.replace('Part', { partId: newPartId })
        }
      />
    );
  }
  return (
    <QueryScreen title={t('parts.editor.editTitle')} query={query}>
      {(part) => <PartForm part={part} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
