import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Reading } from '@/components/Reading';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useFormats } from '@/stores/profileStore';

import { TrendChart } from './TrendChart';
import type { TrendSeries } from './trendSeries';

export function TrendCard({ series }: { series: TrendSeries }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const { symbol, fractionDigits } = series.measure;
  const latest = series.points.at(-1);
  const previous = series.points.at(-2);
  if (!latest) return null;

  const caption = previous
    ? t('logbook.trend.previous', {
        value: `${formatNumber(previous.value, fractionDigits)}\u00a0${symbol}`,
        date: formatDate(previous.date),
      })
    : t('logbook.trend.firstReading', { date: formatDate(latest.date) });
  return (
    <Card>
      <Stack>
        <Row wrap justify="space-between" gap="xs">
          <AppText variant="cardTitle" role="heading">
            {t(`jobs.readings.${series.name}`)}
          </AppText>
          <Reading value={formatNumber(latest.value, fractionDigits)} unit={symbol} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Stack>
      {previous && <TrendChart series={series} />}
    </Card>
  );
}
