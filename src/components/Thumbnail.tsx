import { Image } from 'expo-image';

import { useServiceContext } from '@/hooks/useServiceContext';
import { radius, useTheme } from '@/theme';

/** A square crop of a stored photo. Decorative: the control around it carries the label. */
export function Thumbnail({ path, size }: { path: string; size: number }) {
  const { colors } = useTheme();
  const { fileStore } = useServiceContext().device;
  return (
    <Image
      source={{ uri: fileStore.getUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      accessibilityLabel=""
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}
