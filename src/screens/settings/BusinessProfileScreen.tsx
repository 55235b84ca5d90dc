import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CurrencyPicker } from '@/components/CurrencyPicker';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormTextField } from '@/components/fields/FormTextField';
import { PickerField } from '@/components/fields/PickerField';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { updateProfile } from '@/database/profile';
import { PAPER_SIZES } from '@/domain/profile';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { Translate } from '@/i18n';
import { createEmailSchema, createTextSchema } from '@/i18n/fieldSchemas';
import type { ScreenProps } from '@/routes';
import { useProfile } from '@/stores/profileStore';

import { LogoCard } from './LogoCard';

function createBusinessSchema(t: Translate) {
  const text = createTextSchema(t);
  return z.object({
    businessName: text,
    address: text,
    phone: text,
    email: createEmailSchema(t),
    taxNumber: text,
    technicianName: text,
    certificateNumber: text,
    currency: z.string(),
    paperSize: z.enum(PAPER_SIZES),
  });
}

export function BusinessProfileScreen({ navigation }: ScreenProps<'BusinessProfile'>) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: useProfile(),
    resolver: zodResolver(createBusinessSchema(t)),
  });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: paperSize } = useController({ control, name: 'paperSize' });
  const [isCurrencyPickerOpen, setIsCurrencyPickerOpen] = useState(false);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saveAction = useAction(
    handleSubmit(async (details) => {
      await updateProfile(database, details);
      allowLeaving();
      navigation.goBack();
      showToast(t('common.saved'));
    }),
  );

  return (
    <Screen
      title={t('settings.business.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <LogoCard />
      <Card title={t('settings.business.company')}>
        <FormTextField
          control={control}
          name="businessName"
          label={t('settings.business.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="address"
          label={t('settings.business.address')}
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('settings.business.phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('settings.business.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="taxNumber"
          label={t('settings.business.taxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('settings.business.technician')}>
        <FormTextField
          control={control}
          name="technicianName"
          label={t('settings.business.technicianName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="certificateNumber"
          label={t('settings.business.certificateNumber')}
          hint={t('settings.business.certificateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card title={t('settings.business.documents')}>
        <PickerField
          label={t('settings.currency.title')}
          hint={t('settings.currency.hint')}
          valueText={currency.value}
          onPress={() => setIsCurrencyPickerOpen(true)}
        />
        <ChoiceField
          label={t('settings.business.paperSize')}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`settings.paperSizes.${value}`),
          }))}
          value={paperSize.value}
          onChange={paperSize.onChange}
        />
      </Card>
      {isCurrencyPickerOpen && (
        <CurrencyPicker
          selectedCode={currency.value}
          onSelect={(code) => {
            currency.onChange(code);
            setIsCurrencyPickerOpen(false);
          }}
          onClose={() => setIsCurrencyPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
