import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { MeasureField } from '@/components/fields/MeasureField';
import { useFormats, useProfile } from '@/stores/profileStore';

import { useSaveSettings } from './useSaveSettings';

/** From the Dead Sea's shore to above the highest towns. */
const MINIMUM_ALTITUDE_M = -500;
const MAXIMUM_ALTITUDE_M = 5500;

function isAltitudeValid(altitudeM: number): boolean {
  return altitudeM >= MINIMUM_ALTITUDE_M && altitudeM <= MAXIMUM_ALTITUDE_M;
}

export function AltitudeCard() {
  const { t } = useTranslation();
  const { altitude, atmosphericPressureBar, formatNumber } = useFormats();
  const saveSettings = useSaveSettings();
  const [initialAltitudeM] = useState(useProfile().altitudeM);
  const [typedAltitudeM, setTypedAltitudeM] = useState<number | null>(initialAltitudeM);

  function changeAltitude(altitudeM: number | null) {
    setTypedAltitudeM(altitudeM);
    // The first digits of a value that is out of range must not stay in effect.
    saveSettings({
      altitudeM: isAltitudeValid(altitudeM ?? 0) ? (altitudeM ?? 0) : initialAltitudeM,
    });
  }

  const rangeError = t('common.validation.range', {
    minimum: altitude.format(MINIMUM_ALTITUDE_M),
    maximum: altitude.format(MAXIMUM_ALTITUDE_M),
  });
  return (
    <Card>
      <MeasureField
        label={t('settings.altitude')}
        hint={t('settings.altitudeHint', { pressure: formatNumber(atmosphericPressureBar, 3) })}
        error={isAltitudeValid(typedAltitudeM ?? 0) ? undefined : rangeError}
        measure={altitude}
        metricValue={typedAltitudeM}
        onChange={changeAltitude}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        isSigned
      />
    </Card>
  );
}
