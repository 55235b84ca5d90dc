import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledValue } from '@/components/LabeledValue';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createStyles, radius, spacing } from '@/theme';

export function SignaturePreview({ path, signerName }: { path: string; signerName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServiceContext().device;
  return (
    <>
      <View style={styles.frame}>
        <Image
          source={{ uri: fileStore.getUri(path) }}
          contentFit="contain"
          cachePolicy="memory"
          accessibilityLabel={t('jobs.signature.title')}
          style={styles.image}
        />
      </View>
      <LabeledValue label={t('jobs.signature.signedBy')} value={signerName} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { height: 88 },
  frame: {
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
