import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Divider } from '@/components/Divider';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { MASS_UNITS, PRESSURE_UNITS, TEMPERATURE_UNITS, UNIT_PRESETS } from '@/domain/units';
import { TEMPERATURE_SYMBOLS } from '@/i18n/measureFormats';
import { useProfile } from '@/stores/profileStore';

import { useSaveSettings } from './useSaveSettings';

const PRESET_NAMES = ['metric', 'imperial'] as const;
const PRESSURE_REFERENCES = ['gauge', 'absolute'] as const;

export function UnitsCard() {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveSettings = useSaveSettings();
  const activePreset = PRESET_NAMES.find((name) => {
    const { pressureUnit, temperatureUnit, massUnit } = UNIT_PRESETS[name];
    return (
      pressureUnit === profile.pressureUnit &&
      temperatureUnit === profile.temperatureUnit &&
      massUnit === profile.massUnit
    );
  });

  return (
    <Card title={t('settings.units.title')}>
      <ChipGroup
        label={t('settings.units.title')}
        options={PRESET_NAMES.map((value) => ({
          value,
          label: t(`settings.units.presets.${value}`),
        }))}
        value={activePreset ?? null}
        onChange={(name) => saveSettings(UNIT_PRESETS[name])}
      />
      <Divider />
      <ChoiceField
        label={t('settings.units.pressure')}
        options={PRESSURE_UNITS.map((value) => ({ value, label: value }))}
        value={profile.pressureUnit}
        onChange={(pressureUnit) => saveSettings({ pressureUnit })}
      />
      <ChoiceField
        label={t('settings.units.pressureReference')}
        options={PRESSURE_REFERENCES.map((value) => ({
          value,
          label: t(`settings.units.references.${value}`),
        }))}
        value={profile.pressureReference}
        onChange={(pressureReference) => saveSettings({ pressureReference })}
      />
      <ChoiceField
        label={t('settings.units.temperature')}
        options={TEMPERATURE_UNITS.map((value) => ({ value, label: TEMPERATURE_SYMBOLS[value] }))}
        value={profile.temperatureUnit}
        onChange={(temperatureUnit) => saveSettings({ temperatureUnit })}
      />
      <ChoiceField
        label={t('settings.units.mass')}
        options={MASS_UNITS.map((value) => ({ value, label: value }))}
        value={profile.massUnit}
        onChange={(massUnit) => saveSettings({ massUnit })}
      />
    </Card>
  );
}
