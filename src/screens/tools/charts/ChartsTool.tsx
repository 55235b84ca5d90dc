import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { SaturationPhase } from '@/domain/saturation';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { AltitudeNote } from '../AltitudeNote';
import { ScrollingRow } from '../ScrollingRow';
import { useToolsState } from '../toolsStore';
import { isBlendCode, listSeries, listTemperatures } from './chartSeries';
import { ComparedRefrigerants } from './ComparedRefrigerants';
import { PropertiesCard } from './PropertiesCard';
import { SaturationPlot } from './SaturationPlot';
import { SaturationTable } from './SaturationTable';

const VIEW_NAMES = ['curve', 'table'] as const;
const PHASES = ['dew', 'bubble'] as const;

export function ChartsTool() {
  const { t } = useTranslation();
  const formats = useFormats();
  const refrigerantCode = useToolsState((state) => state.refrigerantCode);
  const comparedCodes = useToolsState((state) => state.comparedCodes);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('curve');
  const [phase, setPhase] = useState<SaturationPhase>('dew');

  const codes = [...new Set([refrigerantCode, ...comparedCodes])];
  const chart = {
    series: listSeries(codes, phase, t),
    temperatures: listTemperatures(codes, formats.temperature),
  };

  const controls = (
    <Stack gap="xs">
      <ComparedRefrigerants codes={codes} />
      <ScrollingRow>
        <Row gap="xl" justify="space-between" style={styles.options}>
          <ChipGroup
            label={t('tools.names.charts')}
            options={VIEW_NAMES.map((value) => ({
              value,
              label: t(`tools.charts.views.${value}`),
            }))}
            value={viewName}
            onChange={setViewName}
          />
          {codes.length > 1 && codes.some(isBlendCode) && (
            <ChipGroup
              label={t('tools.slider.labels.saturation')}
              options={PHASES.map((value) => ({ value, label: t(`tools.charts.phases.${value}`) }))}
              value={phase}
              onChange={setPhase}
            />
          )}
        </Row>
      </ScrollingRow>
    </Stack>
  );

  if (viewName === 'table') {
    return (
      <Stack grow style={styles.content}>
        {controls}
        <SaturationTable {...chart} />
        <AltitudeNote />
      </Stack>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {controls}
      <SaturationPlot {...chart} />
      <AltitudeNote />
      {codes.map((code) => (
        <PropertiesCard key={code} code={code} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  options: { flexGrow: 1 },
});
