import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

export interface CardProps {
  title?: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, action, children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row>
          <AppText variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  title: { flex: 1 },
  // A 48 dp button must not make the title row taller than the title.
  action: { marginVertical: -spacing.sm },
}));
