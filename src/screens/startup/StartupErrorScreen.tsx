import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { spacing, useTheme } from '@/theme';

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ flexGrow: 1, padding: spacing.xl }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorState title={t('common.errors.startupTitle')} error={error} onRetry={onRetry} />
    </ScrollView>
  );
}
