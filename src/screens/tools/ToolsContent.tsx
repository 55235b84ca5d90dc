import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen, type ScreenScrollHandle } from '@/components/Screen';

import { ChartsTool } from './charts/ChartsTool';
import { ConversionsTool } from './ConversionsTool';
import { FgasTool } from './FgasTool';
import { LineCalculator } from './LineCalculator';
import { SliderTool } from './slider/SliderTool';
import { type ToolName, ToolSelector } from './ToolSelector';

/** Memoized, because its parent reloads whenever the slider's state is saved. */
export const ToolsContent = memo(function ToolsContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScreenScrollHandle>(null);
  const [toolName, setToolName] = useState<ToolName>('slider');

  function selectTool(name: ToolName) {
    setToolName(name);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('common.tabs.Tools')}
      isTab
      isScrollable={toolName !== 'slider' && toolName !== 'charts'}
      scrollRef={scrollRef}
      actions={
        <Button
          label={t('tools.manuals')}
          icon="book-outline"
          variant="header"
          onPress={() => navigation.navigate('Library')}
        />
      }
      headerContent={<ToolSelector value={toolName} onChange={selectTool} />}
    >
      {toolName === 'slider' && <SliderTool />}
      {toolName === 'superheat' && <LineCalculator kind="superheat" />}
      {toolName === 'subcooling' && <LineCalculator kind="subcooling" />}
      {toolName === 'fgas' && <FgasTool />}
      {toolName === 'conversions' && <ConversionsTool />}
      {toolName === 'charts' && <ChartsTool />}
    </Screen>
  );
});
