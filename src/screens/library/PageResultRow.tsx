import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { PageResult } from '@/database/manualSearch';
import { buildSnippet } from '@/domain/manualSnippet';
import { parseQueryTerms } from '@/domain/manualTokens';
import { createStyles, fontFamilies, sizes, spacing } from '@/theme';

interface PageResultRowProps {
  result: PageResult;
  query: string;
  isManualTitleShown: boolean;
  onPress(): void;
}

export function PageResultRow({ result, query, isManualTitleShown, onPress }: PageResultRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { manualTitle, pageNumber, text } = result;
  const snippet = useMemo(() => buildSnippet(text, parseQueryTerms(query)), [text, query]);
  const pageLabel = t('library.page', { pageNumber });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {isManualTitleShown ? manualTitle : pageLabel}
        </AppText>
        {isManualTitleShown && <Badge label={pageLabel} tone="primary" />}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {snippet.map((part, index) => (
          <Text key={index} style={part.isMatch && styles.match}>
            {part.text}
          </Text>
        ))}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.xs, minHeight: sizes.primaryAction, paddingVertical: spacing.md },
  title: { flex: 1 },
  match: { fontFamily: fontFamilies.bold, color: colors.text, backgroundColor: colors.warningTint },
}));
