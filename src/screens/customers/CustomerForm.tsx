import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/fields/FormTextField';
import { Screen } from '@/components/Screen';
import type { CustomerFields } from '@/domain/customer';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createCustomerSchema } from '@/i18n/customerSchemas';

interface CustomerFormProps {
  title: string;
  submitLabel: string;
  initialFields: CustomerFields;
  /** Resolves to the customer's id. */
  onSave(fields: CustomerFields): Promise<string>;
  onSaved(customerId: string): void;
}

export function CustomerForm(props: CustomerFormProps) {
  const { title, submitLabel, initialFields, onSave, onSaved } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCustomerSchema(t)),
    defaultValues: initialFields,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (fields) => {
      const customerId = await onSave(fields);
      allowLeaving();
      onSaved(customerId);
    }),
  );

  // The phone's autofill would offer the technician's own details.
  const bindField = (name: keyof CustomerFields) =>
    ({ control, name, label: t(`customers.fields.${name}`), autoComplete: 'off' }) as const;
  const properNameProps = { autoCapitalize: 'words', autoCorrect: false } as const;

  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} isLoading={save.isRunning} onPress={save.run} />}
    >
      <Card>
        <FormTextField
          {...bindField('name')}
          {...properNameProps}
          autoFocus={initialFields.name === ''}
        />
        <FormTextField
          {...bindField('businessType')}
          placeholder={t('customers.businessTypeExample')}
        />
        <FormTextField {...bindField('address')} {...properNameProps} />
        <FormTextField {...bindField('phone')} keyboardType="phone-pad" />
        <FormTextField
          {...bindField('email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('customers.onSite')}>
        <FormTextField {...bindField('contactName')} {...properNameProps} />
        <FormTextField {...bindField('contactPhone')} keyboardType="phone-pad" />
        <FormTextField {...bindField('openingHours')} />
        <FormTextField
          {...bindField('accessNotes')}
          placeholder={t('customers.accessNotesExample')}
          multiline
        />
      </Card>
    </Screen>
  );
}
