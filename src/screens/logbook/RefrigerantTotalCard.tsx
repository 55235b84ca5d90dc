import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { LabeledValue } from '@/components/LabeledValue';
import { Reading } from '@/components/Reading';
import { Stack } from '@/components/Stack';
import { REFRIGERANT_ORIGINS } from '@/domain/job';
import { calculateAddedTonnes, type RefrigerantTotal } from '@/domain/logbook';
import { formatTonnes } from '@/i18n/logbookTexts';
import { useFormats } from '@/stores/profileStore';

export function RefrigerantTotalCard({ total }: { total: RefrigerantTotal }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { mass } = formats;
  const tonnes = calculateAddedTonnes(total);
  const usedOrigins = REFRIGERANT_ORIGINS.filter((origin) => total[`${origin}Kg`] > 0);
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
      {total.addedKg > 0 && (
        <>
          <Divider />
          <Columns minimumWidth={120}>
            {usedOrigins.map((origin) => (
              <LabeledValue
                key={origin}
                label={t(`jobs.origin.${origin}`)}
                value={mass.format(total[`${origin}Kg`])}
              />
            ))}
            {tonnes !== null && (
              <LabeledValue
                label={t('logbook.totals.addedTonnes')}
                value={formatTonnes(tonnes, formats)}
              />
            )}
          </Columns>
        </>
      )}
    </Card>
  );
}
