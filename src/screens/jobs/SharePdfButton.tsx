import { Button } from '@/components/Button';
import { useIsPro } from '@/stores/profileStore';

interface SharePdfButtonProps {
  label: string;
  isLoading: boolean;
  onPress(): void;
}

/** In the free tier, a lock shows that the button opens the paywall. */
export function SharePdfButton(props: SharePdfButtonProps) {
  const isPro = useIsPro();
  return <Button {...props} icon={isPro ? 'share-outline' : 'lock-closed'} />;
}
