import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

export function JobSystemRow({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('jobs.systemLink.title')}
      subtitle={t('jobs.systemLink.hint')}
      icon="snow"
      onPress={() => navigation.navigate('System', { systemId })}
    />
  );
}
