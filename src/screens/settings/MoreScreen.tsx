import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useIsPro, useProfile } from '@/stores/profileStore';

import { BackupPrompt } from '../backup/BackupPrompt';
import { BackupRow } from '../backup/BackupRow';
import { ProStatusCard } from '../paywall/ProStatusCard';
import { BusinessLogo } from './BusinessLogo';

export function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { businessName, logoPath } = useProfile();
  const isPro = useIsPro();

  return (
    <Screen title={t('common.tabs.More')} isTab>
      <ListCard>
        <ListRow
          leading={<BusinessLogo path={logoPath} size={56} />}
          title={businessName || t('settings.business.setUp')}
          subtitle={t('settings.business.summary')}
          onPress={() => navigate('BusinessProfile')}
        />
      </ListCard>
      <BackupPrompt />
      {!isPro && <ProStatusCard />}

      <SectionTitle title={t('settings.more.work')} />
      <ListCard>
        <ListRow
          icon="pricetags"
          title={t('settings.more.quotes')}
          onPress={() => navigate('Quotes', {})}
        />
        <ListRow icon="book" title={t('library.title')} onPress={() => navigate('Library')} />
        <ListRow
          icon="checkbox"
          title={t('jobs.templates.title')}
          onPress={() => navigate('ChecklistTemplates')}
        />
        <ListRow
          icon="flask"
          title={t('logbook.totals.title')}
          onPress={() => navigate('RefrigerantTotals')}
        />
      </ListCard>

      <SectionTitle title={t('settings.more.data')} />
      <ListCard>
        <BackupRow />
        <ListRow
          icon="grid"
          title={t('settings.more.spreadsheets')}
          subtitle={t('settings.more.spreadsheetsHint')}
          onPress={() => navigate('Spreadsheets')}
        />
      </ListCard>

      <SectionTitle title={t('settings.more.app')} />
      <ListCard>
        <ListRow
          icon="options"
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => navigate('Settings')}
        />
        <ListRow
          icon="information-circle"
          title={t('settings.about.title')}
          onPress={() => navigate('About')}
        />
      </ListCard>
      {isPro && <ProStatusCard />}
    </Screen>
  );
}
