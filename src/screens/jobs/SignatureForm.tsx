import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/fields/FormTextField';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import type { SignaturePadHandle } from '@/device/views';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createSignerSchema } from '@/i18n/jobSchemas';
import type { Signature } from '@/services/jobFiles';
import { createStyles, radius, spacing } from '@/theme';

interface SignatureFormProps {
  customerName: string;
  signerName: string;
  saveLabel: string;
  onSave(signature: Signature): Promise<void>;
}

export function SignatureForm({ customerName, signerName, saveLabel, onSave }: SignatureFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { SignaturePad } = useServiceContext().device.views;
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasInk, setHasInk] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSignerSchema(t)),
    defaultValues: { signerName },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || hasInk);

  async function saveSignature(fields: { signerName: string }) {
    const pngBase64 = await padRef.current?.readSignature();
    if (!pngBase64) return setHasInk(false);
    await onSave({ ...fields, pngBase64 });
    allowLeaving();
    navigation.goBack();
  }
  const save = useAction(() => handleSubmit(saveSignature)());

  function clearPad() {
    padRef.current?.clear();
    setHasInk(false);
  }

  return (
    <Screen
      title={t('jobs.signature.title')}
      subtitle={customerName}
      actions={<Button label={t('common.clear')} variant="header" onPress={clearPad} />}
      isScrollable={false}
      footer={
        <Button
          label={saveLabel}
          disabled={!hasInk}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <Stack grow gap="lg" style={styles.body}>
        <FormTextField
          control={control}
          name="signerName"
          label={t('jobs.signature.signerName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <AppText>{t('jobs.signature.statement')}</AppText>
        <View style={styles.pad}>
          <SignaturePad ref={padRef} onStrokeEnd={() => setHasInk(true)} />
          <View style={styles.baseline} />
        </View>
      </Stack>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { padding: spacing.lg },
  pad: {
    // A tall pad invites signing sideways, which the report would print rotated.
    width: '100%',
    aspectRatio: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '28%',
    height: 1,
    opacity: 0.3,
    pointerEvents: 'none',
    backgroundColor: colors.ink,
  },
}));
