import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { LabeledValue } from '@/components/LabeledValue';
import { Row } from '@/components/Row';
import { SafetyClassBadge } from '@/components/SafetyClassBadge';
import { findRefrigerant, isBlend } from '@/domain/refrigerants/catalog';
import { describeGwp } from '@/i18n/refrigerantText';
import { useFormats } from '@/stores/profileStore';

export function PropertiesCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const refrigerant = findRefrigerant(code);
  if (!refrigerant) return null;
  const { safetyClass, gwp, glideK, criticalTemperatureC, composition } = refrigerant;

  const badges = (
    <Row gap="xs">
      <SafetyClassBadge safetyClass={safetyClass} />
      <Badge label={describeGwp(gwp, t, formats)} />
    </Row>
  );
  return (
    <Card title={code} action={badges}>
      <Columns minimumWidth={120}>
        {criticalTemperatureC !== null && (
          <LabeledValue
            label={t('tools.charts.criticalTemperature')}
            value={formats.temperature.format(criticalTemperatureC)}
          />
        )}
        {isBlend(refrigerant) && (
          <LabeledValue
            label={t('tools.charts.glide')}
            value={formats.temperatureDifference.format(glideK)}
          />
        )}
      </Columns>
      {isBlend(refrigerant) && (
        <LabeledValue
          label={t('tools.charts.composition')}
          value={composition
            .map(
              (part) =>
                `${formats.formatQuantity(part.massPercent)}%\u00a0${part.code.replace('-', '\u2011')}`,
            )
            .join(' · ')}
        />
      )}
    </Card>
  );
}
