import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A `Pressable` that shows its pressed and disabled states. The role defaults to `button`. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.65 },
        pressableProps.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
