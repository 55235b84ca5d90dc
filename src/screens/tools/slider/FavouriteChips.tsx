import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useFavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';

import { ScrollingRow } from '../ScrollingRow';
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
    <ScrollingRow>
      {codes?.map((code) => (
        <View key={code} style={styles.chip}>
          <Chip
            label={code}
            onPress={() => store.setState({ refrigerantCode: code, isDragging: false })}
          />
        </View>
      ))}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: 150 },
});
