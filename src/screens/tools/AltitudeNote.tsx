import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useFormats, useProfile } from '@/stores/profileStore';

/** Shown while the altitude setting changes the gauge pressures. A tap opens Settings. */
export function AltitudeNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { altitudeM, pressureReference } = useProfile();
  if (altitudeM === 0 || pressureReference === 'absolute') return null;
  return (
    <Button
      variant="secondary"
      icon="triangle-outline"
      label={t('tools.altitude', { altitude: formats.altitude.format(altitudeM) })}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
