import { View } from 'react-native';

import { type IconName, type Tone, toneColors, useTheme } from '@/theme';

import { Icon } from './Icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({ icon, tone = 'primary', size = 40 }: IconBoxProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
