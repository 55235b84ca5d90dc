import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useIsPro } from '@/stores/profileStore';

interface SharePdfButtonProps {
  label: string;
  isLoading: boolean;
  onPress(): void;
}

/** Shows the free tier that the PDF needs Pro before the paywall opens. */
export function SharePdfButton({ label, ...buttonProps }: SharePdfButtonProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  return (
    <Button
      {...buttonProps}
      label={isPro ? label : `${label} · ${t('common.pro')}`}
      icon={isPro ? 'share-outline' : 'lock-closed'}
    />
  );
}
