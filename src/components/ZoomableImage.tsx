import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
} from 'react-native-zoom-toolkit';

import { useServiceContext } from '@/hooks/useServiceContext';
import { spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

const MAXIMUM_SCALE = 8;
const ZOOM_STEP = 2;

/** Fills its parent. Zooms by pinch, double tap or buttons. Key it by `path` to reset the zoom. */
export function ZoomableImage({ path, label }: { path: string; label: string }) {
  const { t } = useTranslation();
  const { fileStore } = useServiceContext().device;
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState<Size<number>>({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [failedPath, setFailedPath] = useState<string>();

  function multiplyScale(factor: number) {
    const scale = (zoomRef.current?.getState().scale ?? 1) * factor;
    zoomRef.current?.zoom(Math.min(Math.max(scale, 1), MAXIMUM_SCALE));
  }

  if (failedPath === path) {
    return (
      <EmptyState
        icon="image-outline"
        tone="danger"
        title={t('archive.viewer.errorTitle')}
        message={t('archive.viewer.photoError')}
      />
    );
  }
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} maxScale={MAXIMUM_SCALE} extendGestures>
        <Image
          source={{ uri: fileStore.getUri(path) }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // A copy reduced to the view's size would blur when zoomed.
          allowDownscaling={false}
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setFailedPath(path)}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
      <Stack gap="sm" style={styles.buttons}>
        <IconButton
          icon="add"
          label={t('archive.viewer.zoomIn')}
          onPress={() => multiplyScale(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          label={t('archive.viewer.zoomOut')}
          onPress={() => multiplyScale(1 / ZOOM_STEP)}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
