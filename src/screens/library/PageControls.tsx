import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface PageControlsProps {
  pageNumber: number;
  pageCount: number;
  onGoToPage(pageNumber: number): void;
  onEnterPage(): void;
  onSearch(): void;
}

export function PageControls(props: PageControlsProps) {
  const { pageNumber, pageCount, onGoToPage, onEnterPage, onSearch } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm">
      <IconButton icon="search" label={t('library.search.inManual')} onPress={onSearch} />
      <Touchable
        accessibilityHint={t('library.viewer.goToPage')}
        onPress={onEnterPage}
        style={styles.position}
      >
        <AppText variant="bodyStrong" align="center" style={styles.figures}>
          {t('library.viewer.position', { pageNumber, pageCount })}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-back"
        label={t('library.viewer.previousPage')}
        disabled={pageNumber <= 1}
        onPress={() => onGoToPage(pageNumber - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('library.viewer.nextPage')}
        disabled={pageNumber >= pageCount}
        onPress={() => onGoToPage(pageNumber + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  position: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
