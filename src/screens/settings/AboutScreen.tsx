import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { IconName } from '@/theme';

import { version } from '../../../package.json';

const PRIVACY_TOPICS = [
  ['storage', 'phone-portrait'],
  ['deviceBackup', 'cloud'],
  ['metrics', 'scan'],
] as const satisfies [string, IconName][];

const SOURCE_TOPICS = [
  ['refrigerants', 'thermometer'],
  ['law', 'library'],
] as const satisfies [string, IconName][];

export function AboutScreen() {
  const { t } = useTranslation();
  const sections = [
    { title: t('settings.about.privacy'), topics: PRIVACY_TOPICS },
    { title: t('settings.about.sources'), topics: SOURCE_TOPICS },
  ];
  return (
    <Screen title={t('settings.about.title')} subtitle={`Coldwright ${version}`}>
      {sections.map(({ title, topics }) => (
        <ListCard key={title} title={title}>
          {topics.map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`settings.about.topics.${topic}.title`)}
              subtitle={t(`settings.about.topics.${topic}.text`)}
            />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
