import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Columns } from '@/components/Columns';
import { FormNumberField } from '@/components/fields/FormNumberField';
import { FormTextField } from '@/components/fields/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useProfile } from '@/stores/profileStore';

import { BarcodeSheet } from '../scanner/BarcodeSheet';
import { type PartFormOptions, usePartForm } from './usePartForm';

export function PartForm({ qtyHint, ...options }: PartFormOptions & { qtyHint?: string }) {
  const { part } = options;
  const { t } = useTranslation();
  const profile = useProfile();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const { control, savePart, applyScannedBarcode } = usePartForm(options);
  const { field: currency } = useController({ control, name: 'currency' });
  const foreignCurrency = part?.unitPrice && part.currency !== profile.currency && part.currency;

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  return (
    <Screen
      title={t(part ? 'parts.editor.editTitle' : 'parts.editor.newTitle')}
      footer={
        <Button label={t('common.save')} isLoading={savePart.isRunning} onPress={savePart.run} />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('parts.fields.name')}
          autoFocus={!part}
        />
        <FormTextField
          control={control}
          name="code"
          label={t('parts.fields.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="barcode"
          label={t('parts.fields.barcode')}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton
              icon="barcode-outline"
              label={t('scanner.scanBarcode')}
              variant="plain"
              onPress={openScanner}
            />
          }
        />
        <FormNumberField
          control={control}
          name="unitPrice"
          label={t('parts.fields.unitPrice')}
          unit={currency.value}
        />
        {foreignCurrency ? (
          <ChipGroup
            label={t('parts.fields.currency')}
            options={[foreignCurrency, profile.currency].map((code) => ({
              value: code,
              label: code,
            }))}
            value={currency.value}
            onChange={currency.onChange}
          />
        ) : null}
      </Card>
      <Card>
        <Columns>
          {!part && (
            <FormNumberField
              control={control}
              name="qty"
              label={t('parts.fields.qty')}
              hint={qtyHint}
              placeholder="0"
            />
          )}
          <FormNumberField
            control={control}
            name="minQty"
            label={t('parts.fields.minQty')}
            hint={t('parts.editor.minQtyHint')}
            placeholder="0"
            returnKeyType="done"
          />
        </Columns>
      </Card>
      {isScannerOpen && (
        <BarcodeSheet onScan={applyScannedBarcode.run} onClose={() => setIsScannerOpen(false)} />
      )}
    </Screen>
  );
}
