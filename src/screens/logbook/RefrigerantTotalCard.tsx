import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { Reading } from '@/components/Reading';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { REFRIGERANT_ORIGINS } from '@/domain/job';
import { calculateAddedTonnes, type RefrigerantTotal } from '@/domain/logbook';
import { formatRuleQuantity } from '@/i18n/leakCheckText';
import { describeAddedOrigin } from '@/i18n/logbookTexts';
import { useFormats } from '@/stores/profileStore';

export function RefrigerantTotalCard({ total }: { total: RefrigerantTotal }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { mass } = formats;
  const tonnes = calculateAddedTonnes(total);
  const details = REFRIGERANT_ORIGINS.filter((origin) => total[`${origin}Kg`] > 0).map(
    (origin) => ({
      label: describeAddedOrigin(origin, t),
      value: mass.format(total[`${origin}Kg`]),
    }),
  );
  if (tonnes)
    details.push({
      label: t('logbook.totals.addedTonnes'),
      value: formatRuleQuantity('hfcTonnes', tonnes, formats),
    });

  return (
    <Card title={total.refrigerantCode}>
      <Columns minimumWidth={120}>
        {(['added', 'recovered'] as const).map((direction) => (
          <Stack key={direction}>
            <AppText variant="label" color="textSecondary">
              {t(`jobs.direction.${direction}`)}
            </AppText>
            <Reading value={mass.formatValue(total[`${direction}Kg`])} unit={mass.symbol} />
          </Stack>
        ))}
      </Columns>
      {details.length > 0 && <Divider />}
      {details.map(({ label, value }) => (
        <Row key={label}>
          <Stack grow>
            <AppText color="textSecondary">{label}</AppText>
          </Stack>
          <AppText variant="bodyStrong">{value}</AppText>
        </Row>
      ))}
    </Card>
  );
}
