import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useFormats } from '@/stores/profileStore';
import { spacing } from '@/theme';

import { AltitudeNote } from '../AltitudeNote';
import { RefrigerantCard } from '../RefrigerantCard';
import { useToolsState } from '../toolsStore';
import { FavouriteChips } from './FavouriteChips';
import { ReadoutCards } from './ReadoutCards';
import type { ReadoutName } from './readouts';
import { Ruler } from './Ruler';
import { createSliderModel } from './sliderModel';
import { StepButtons } from './StepButtons';
import { ValueEntrySheet } from './ValueEntrySheet';

/** Fills the screen, and scrolls only on a small phone or with large text. */
export function SliderTool() {
  const formats = useFormats();
  const refrigerantCode = useToolsState((state) => state.refrigerantCode);
  const model = useMemo(
    () => createSliderModel(refrigerantCode, formats),
    [refrigerantCode, formats],
  );
  const scrollRef = useRef<ScrollView>(null);
  const [editedName, setEditedName] = useState<ReadoutName | null>(null);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <RefrigerantCard followsSlider />
        <Row align="stretch" style={styles.slider}>
          <Ruler model={model} scrollRef={scrollRef} />
          <Stack grow gap="sm">
            <ReadoutCards onPress={setEditedName} />
            <StepButtons model={model} />
          </Stack>
        </Row>
        <FavouriteChips />
        <AltitudeNote />
      </ScrollView>
      {editedName && <ValueEntrySheet name={editedName} onClose={() => setEditedName(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxl },
  slider: { flexGrow: 1, minHeight: 340, marginBottom: -spacing.xs },
});
