import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { incrementStockInLine } from '@/database/stockIn';
import type { Part } from '@/domain/part';
import { useServiceContext } from '@/hooks/useServiceContext';

import { PartScanner } from './PartScanner';
import { StockInTally } from './StockInTally';
import { useStockIn } from './useStockIn';

const MODES = ['lookup', 'stockIn'] as const;
type Mode = (typeof MODES)[number];

/** Both modes share one camera, so switching does not restart it. */
export function StockScanner({
  mode,
  onChangeMode,
}: {
  mode: Mode;
  onChangeMode(mode: Mode): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const isStockIn = mode === 'stockIn';
  const { query, commitTally } = useStockIn(isStockIn);

  async function handlePart({ id: partId }: Part) {
    if (!isStockIn) return navigation.navigate('Part', { partId });
    await database.runTransaction((session) => incrementStockInLine(session, partId));
  }

  return (
    <Screen
      title={t('scanner.title')}
      isScrollable={false}
      headerContent={
        <Row wrap gap="sm" role="radiogroup" aria-label={t('scanner.mode.label')}>
          {MODES.map((option) => (
            <Chip
              key={option}
              label={t(`scanner.mode.${option}`)}
              isOnHeader
              isSelected={option === mode}
              onPress={() => onChangeMode(option)}
            />
          ))}
        </Row>
      }
      footer={
        isStockIn && (
          <Button
            label={t('common.done')}
            icon="checkmark"
            isLoading={commitTally.isRunning}
            onPress={commitTally.run}
          />
        )
      }
    >
      <PartScanner isCounting={isStockIn} isPaused={commitTally.isRunning} onPart={handlePart}>
        {isStockIn && (
          <QueryContent query={query}>{(lines) => <StockInTally lines={lines} />}</QueryContent>
        )}
      </PartScanner>
    </Screen>
  );
}
