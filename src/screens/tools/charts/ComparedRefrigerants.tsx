import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RefrigerantPicker } from '@/components/RefrigerantPicker';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { ScrollingRow } from '../ScrollingRow';
import { useToolsStore } from '../toolsStore';
import { MAXIMUM_REFRIGERANT_COUNT } from './chartSeries';

/** The charted refrigerants. The first is the one that all the tools share. */
export function ComparedRefrigerants({ codes }: { codes: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useToolsStore();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function setCodes([refrigerantCode, ...comparedCodes]: string[]) {
    if (refrigerantCode) store.setState({ refrigerantCode, comparedCodes });
    setEditedIndex(null);
  }

  return (
    <>
      <ScrollingRow>
        {codes.map((code, index) => (
          <Row key={code} style={styles.item}>
            <Touchable
              aria-label={`${t('tools.refrigerant')}: ${code}`}
              onPress={() => setEditedIndex(index)}
              style={[styles.button, index > 0 && styles.removableButton]}
            >
              <AppText variant="bodyStrong">{code}</AppText>
              {index === 0 && <Icon name="chevron-down" size={16} color="textSecondary" />}
            </Touchable>
            {index > 0 && (
              <IconButton
                icon="close"
                label={t('tools.charts.remove', { code })}
                variant="plain"
                color="textSecondary"
                onPress={() => setCodes(codes.filter((other) => other !== code))}
              />
            )}
          </Row>
        ))}
        {codes.length < MAXIMUM_REFRIGERANT_COUNT && (
          <Button
            label={t('tools.charts.compare')}
            icon="add"
            variant="secondary"
            onPress={() => setEditedIndex(codes.length)}
          />
        )}
      </ScrollingRow>
      {editedIndex !== null && (
        <RefrigerantPicker
          selectedCode={codes[editedIndex] ?? null}
          onSelect={(code) =>
            setCodes([...codes.slice(0, editedIndex), code, ...codes.slice(editedIndex + 1)])
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    gap: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  removableButton: { paddingRight: 0 },
}));
