import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SwitchField } from '@/components/fields/SwitchField';
import { Screen } from '@/components/Screen';
import { type Language, LANGUAGES, THEME_CHOICES } from '@/domain/profile';
import { useProfile } from '@/stores/profileStore';

import { AltitudeCard } from './AltitudeCard';
import { UnitsCard } from './UnitsCard';
import { useSaveSettings } from './useSaveSettings';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
};

export function SettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveSettings = useSaveSettings();
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <ChoiceField
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={profile.language}
          onChange={(language) => saveSettings({ language })}
        />
        <ChoiceField
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={profile.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
      </Card>
      <UnitsCard />
      <AltitudeCard />
      <Card>
        <SwitchField
          label={t('settings.statutoryDates')}
          hint={t('settings.statutoryDatesHint')}
          value={profile.showsStatutoryDates}
          onChange={(showsStatutoryDates) => saveSettings({ showsStatutoryDates })}
        />
      </Card>
    </Screen>
  );
}
