import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findRefrigerant, isBlend } from '@/domain/refrigerants/catalog';
import { calculateSaturationTemperatureC, findSaturationTable } from '@/domain/saturation';
import { calculateSubcooling, calculateSuperheat } from '@/domain/superheat';
import type { Translate } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { isShownAsNegative } from '@/i18n/readingFormats';
import { useFormats } from '@/stores/profileStore';
import { radius, spacing, type Tone, toneColors, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Reading } from './Reading';
import { Row } from './Row';
import { Stack } from './Stack';

const KINDS = {
  superheat: { phase: 'dew', tone: 'info', calculate: calculateSuperheat },
  subcooling: { phase: 'bubble', tone: 'neutral', calculate: calculateSubcooling },
} as const;

interface SaturationResultProps {
  kind: keyof typeof KINDS;
  refrigerantCode: string;
  absolutePressureBar: number | null;
  lineTemperatureC: number | null;
  lastVisitK?: number | null;
  /** For a calculator, where the result is the largest thing on the screen. */
  isLarge?: boolean;
}

interface ResultContent {
  detail: string;
  differenceK?: number;
  problem?: { message: string; tone: Tone };
}

function buildContent(props: SaturationResultProps, t: Translate, formats: Formats): ResultContent {
  const { kind, refrigerantCode, absolutePressureBar, lineTemperatureC } = props;
  const { phase, calculate } = KINDS[kind];
  const refrigerant = findRefrigerant(refrigerantCode);
  if (!refrigerant) return { detail: t('tools.result.noTable') };
  if (absolutePressureBar === null) return { detail: t('tools.result.incomplete') };

  const saturationC = calculateSaturationTemperatureC({
    refrigerantCode,
    absolutePressureBar,
    phase,
  });
  if (saturationC === null) {
    const pressuresBar = findSaturationTable(refrigerantCode)?.[phase] ?? [];
    return {
      detail: t('tools.result.pressureRange', {
        code: refrigerantCode,
        minimum: formats.pressure.formatValue(Math.min(...pressuresBar)),
        maximum: formats.pressure.format(Math.max(...pressuresBar)),
      }),
      problem: { message: t('tools.result.outOfRange'), tone: 'warning' },
    };
  }

  const detail = t(`tools.result.${isBlend(refrigerant) ? phase : 'saturation'}`, {
    temperature: formats.temperature.format(saturationC),
  });
  const result =
    lineTemperatureC === null
      ? null
      : calculate({ refrigerantCode, absolutePressureBar, lineTemperatureC });
  if (!result) return { detail };

  const isNegative = isShownAsNegative(formats, result.differenceK);
  return {
    detail,
    differenceK: result.differenceK,
    problem: isNegative ? { message: t('tools.result.checkReadings'), tone: 'danger' } : undefined,
  };
}

/** Superheat or subcooling, with the saturation temperature that it is measured from. */
export function SaturationResult(props: SaturationResultProps) {
  const { kind, lastVisitK, isLarge } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const measure = formats.temperatureDifference;
  const { detail, differenceK, problem } = buildContent(props, t, formats);
  const { foreground, background } = toneColors[problem?.tone ?? KINDS[kind].tone];
  const lastVisit =
    typeof lastVisitK === 'number' &&
    t('tools.result.lastVisit', { difference: measure.format(lastVisitK) });

  return (
    <Row
      wrap
      gap="sm"
      accessible
      aria-live="polite"
      style={[styles.block, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      <Stack style={styles.text}>
        <AppText variant="bodyStrong">{t(`tools.names.${kind}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {lastVisit ? `${detail} · ${lastVisit}` : detail}
        </AppText>
        {problem && (
          <Row gap="xs">
            <Icon name="warning" size={16} color={foreground} />
            <AppText variant="label" color={foreground} style={styles.problem}>
              {problem.message}
            </AppText>
          </Row>
        )}
      </Stack>
      <Reading
        value={differenceK === undefined ? null : measure.formatValue(differenceK)}
        unit={measure.symbol}
        color={problem ? foreground : 'text'}
        isLarge={isLarge}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.control },
  // Tall enough for a warning, so that the fields below stay still while the user types.
  large: { minHeight: 112, alignContent: 'center' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  problem: { flexShrink: 1 },
});
