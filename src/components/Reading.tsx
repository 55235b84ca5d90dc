import type { ColorName } from '@/theme';

import { AppText } from './AppText';

interface ReadingProps {
  /** `null` shows a dash. */
  value: string | null;
  unit: string;
  color?: ColorName;
  isLarge?: boolean;
}

/** A large figure with a small unit. */
export function Reading({ value, unit, color = 'text', isLarge = false }: ReadingProps) {
  return (
    <AppText
      variant={isLarge ? 'readingLarge' : 'reading'}
      color={value === null ? 'textSecondary' : color}
      maxFontSizeMultiplier={1.3}
    >
      {value ?? '–'}
      {value !== null && (
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={{ lineHeight: undefined }}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
