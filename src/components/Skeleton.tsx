import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Stack gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index}>
            <View style={styles.iconBox} />
            <Stack grow gap="sm">
              <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  iconBox: { width: 40, height: 40, borderRadius: 12, backgroundColor: colors.surfaceMuted },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
}));
