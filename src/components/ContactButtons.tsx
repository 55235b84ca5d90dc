import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { showConfirm } from '@/stores/dialogStore';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { useCopyText } from './useCopyText';

interface ContactButtonsProps {
  name: string;
  phone: string;
  address: string;
}

/** Call and navigate. An empty `phone` or `address` hides its button. */
export function ContactButtons({ name, phone, address }: ContactButtonsProps) {
  const { t } = useTranslation();
  const { shell } = useServiceContext().device;
  const copyText = useCopyText();

  async function offerCopy(title: string, text: string) {
    const confirmLabel = t('customers.copy');
    if (await showConfirm({ title, message: text, confirmLabel })) await copyText(text);
  }

  const call = useAction(async () => {
    if (!(await shell.openDialer(phone))) await offerCopy(t('customers.callFailed'), phone);
  });
  const navigate = useAction(async () => {
    if (!(await shell.openDirections(address))) await offerCopy(t('customers.noMapApp'), address);
  });

  if (phone === '' && address === '') return null;
  return (
    <Row gap="sm">
      {phone !== '' && (
        <IconButton icon="call" label={t('customers.call', { name })} onPress={call.run} />
      )}
      {address !== '' && (
        <IconButton
          icon="navigate"
          label={t('customers.navigate', { name })}
          onPress={navigate.run}
        />
      )}
    </Row>
  );
}
