import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useFavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';
import { sizes, spacing } from '@/theme';

import { useToolsState, useToolsStore } from '../toolsStore';

/** The favourites other than the current refrigerant, one tap away. */
export function FavouriteChips() {
  const store = useToolsStore();
  const refrigerantCode = useToolsState((state) => state.refrigerantCode);
  const codes = useFavouriteRefrigerants().favouriteCodes?.filter(
    (code) => code !== refrigerantCode,
  );
  if (codes?.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {codes?.map((code) => (
        <View key={code} style={styles.chip}>
          <Chip
            label={code}
            onPress={() => store.setState({ refrigerantCode: code, isDragging: false })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
  chip: { flexGrow: 1, maxWidth: 150 },
});
