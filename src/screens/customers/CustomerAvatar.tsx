import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getInitials } from '@/domain/customer';
import { createStyles, radius } from '@/theme';

export function CustomerAvatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="bodyStrong" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
