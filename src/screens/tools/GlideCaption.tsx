import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { Refrigerant } from '@/domain/refrigerants/catalog';
import { calculateSaturationTemperatureC } from '@/domain/saturation';
import { describeGlide } from '@/i18n/refrigerantText';
import { useFormats } from '@/stores/profileStore';

import { useToolsState } from './toolsStore';

function calculateGlideK(refrigerantCode: string, absolutePressureBar: number): number | undefined {
  const dewC = calculateSaturationTemperatureC({
    refrigerantCode,
    absolutePressureBar,
    phase: 'dew',
  });
  const bubbleC = calculateSaturationTemperatureC({
    refrigerantCode,
    absolutePressureBar,
    phase: 'bubble',
  });
  return dewC === null || bubbleC === null ? undefined : dewC - bubbleC;
}

interface GlideCaptionProps {
  refrigerant: Refrigerant;
  followsSlider: boolean;
}

/** Apart from the card, so that a drag re-renders only this text. */
export function GlideCaption({ refrigerant, followsSlider }: GlideCaptionProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const glideK = useToolsState(({ gaugePressureBar }) =>
    followsSlider
      ? calculateGlideK(refrigerant.code, gaugePressureBar + formats.atmosphericPressureBar)
      : undefined,
  );
  return (
    <AppText variant="caption" color="textSecondary">
      {describeGlide(refrigerant, t, formats, glideK)}
    </AppText>
  );
}
