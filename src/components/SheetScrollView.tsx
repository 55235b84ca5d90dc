import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { SheetContext } from './sheetContext';

/** The padded body of a `Sheet`. It keeps the focused input in view as the keyboard shrinks it. */
export function SheetScrollView({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastInputRef = useRef<TextInput>(null);

  function rememberInput(input: TextInput | null) {
    lastInputRef.current = input;
  }

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    const input = lastInputRef.current;
    if (!input?.isFocused() || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxl - nativeEvent.layout.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <SheetContext value={{ isShown, onInputFocus: rememberInput }}>{children}</SheetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
