import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/Chip';
import { HeaderChipRow } from '@/components/HeaderChipRow';

const TOOL_NAMES = ['slider', 'superheat', 'subcooling', 'fgas', 'conversions', 'charts'] as const;
/** Leaves part of the previous chip in view. */
const SELECTED_CHIP_INSET = 96;

export type ToolName = (typeof TOOL_NAMES)[number];

interface ToolSelectorProps {
  value: ToolName;
  onChange(value: ToolName): void;
}

export function ToolSelector({ value, onChange }: ToolSelectorProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<ToolName, number>());

  function selectTool(name: ToolName) {
    onChange(name);
    const x = Math.max(0, (chipOffsets.current.get(name) ?? 0) - SELECTED_CHIP_INSET);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <HeaderChipRow ref={scrollRef} label={t('common.tabs.Tools')} gap={6}>
      {TOOL_NAMES.map((name) => (
        <View
          key={name}
          onLayout={(event) => chipOffsets.current.set(name, event.nativeEvent.layout.x)}
        >
          <Chip
            label={t(`tools.names.${name}`)}
            isOnHeader
            isSelected={name === value}
            onPress={() => selectTool(name)}
          />
        </View>
      ))}
    </HeaderChipRow>
  );
}
