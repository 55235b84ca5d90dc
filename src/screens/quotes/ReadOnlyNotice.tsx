import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed"
      title={t('quotes.locked.title')}
      message={t('quotes.locked.message')}
    >
      <Button
        label={t('quotes.locked.unlock')}
        variant="text"
        onPress={() => navigation.navigate('Paywall', { feature: 'quotes' })}
      />
    </Notice>
  );
}
