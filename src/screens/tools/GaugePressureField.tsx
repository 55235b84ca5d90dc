import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasureField } from '@/components/fields/MeasureField';
import { SwitchField } from '@/components/fields/SwitchField';
import { Stack } from '@/components/Stack';
import { INCHES_OF_MERCURY_PER_BAR } from '@/domain/units';
import { useFormats, useProfile } from '@/stores/profileStore';

type GaugePressureFieldProps = Omit<ComponentProps<typeof MeasureField>, 'measure'>;

/** `metricValue` is gauge bar. A psig gauge reads vacuum in inHg, which can be typed as read. */
export function GaugePressureField(props: GaugePressureFieldProps) {
  const { metricValue, onChange } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const { pressureUnit, pressureReference } = useProfile();
  const [isVacuumChosen, setIsVacuumChosen] = useState(false);
  const isPsig = pressureUnit === 'psi' && pressureReference === 'gauge';
  const isVacuum = isPsig && isVacuumChosen;
  const vacuum = metricValue === null ? null : formats.formatVacuum(metricValue);

  const vacuumMeasure = {
    symbol: 'inHg',
    toMetric: (inches: number) => -Math.abs(inches) / INCHES_OF_MERCURY_PER_BAR,
    formatInput: (bar: number | null) =>
      formats.formatInput(bar && (-bar * INCHES_OF_MERCURY_PER_BAR).toFixed(1)),
  };

  function toggleVacuum(isOn: boolean) {
    setIsVacuumChosen(isOn);
    if (isOn && metricValue !== null && metricValue > 0) onChange(null);
  }

  return (
    <Stack>
      {isVacuum ? (
        <MeasureField {...props} measure={vacuumMeasure} placeholder={undefined} />
      ) : (
        <MeasureField
          {...props}
          measure={formats.createGaugePressureMeasure(formats.atmosphericPressureBar)}
          isSigned={pressureReference === 'gauge'}
          hint={vacuum === null ? undefined : t('tools.vacuum', { vacuum })}
        />
      )}
      {isPsig && (
        <SwitchField label={t('tools.vacuumSwitch')} value={isVacuum} onChange={toggleVacuum} />
      )}
    </Stack>
  );
}
