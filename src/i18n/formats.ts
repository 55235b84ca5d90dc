import type { Language } from '@/domain/profile';
import type { UnitSettings } from '@/domain/units';

import { createDateFormats, type DateFormats } from './dateFormats';
import { createMeasureFormats, type MeasureFormats } from './measureFormats';
import { createNumberFormats, type NumberFormats } from './numberFormats';

export type Formats = NumberFormats & DateFormats & MeasureFormats;

interface RegionalSettings {
  regionCode: string | null;
  uses24HourClock: boolean | null;
}

/** English outside these regions is written day first. */
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

function selectLocale(language: Language, regionCode: string | null): string {
  if (language === 'en') {
    return MONTH_FIRST_REGIONS.includes(regionCode ?? '') ? `en-${regionCode}` : 'en-GB';
  }
  if (language === 'pt') return regionCode === 'BR' ? 'pt-BR' : 'pt-PT';
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Formats in the app's language and units, and the conventions of the phone's region. */
export function createFormats(
  settings: UnitSettings & { language: Language },
  { regionCode, uses24HourClock }: RegionalSettings,
): Formats {
  const locale = selectLocale(settings.language, regionCode);
  const numberFormats = createNumberFormats(locale);
  return {
    ...numberFormats,
    ...createDateFormats(locale, uses24HourClock),
    ...createMeasureFormats(settings, numberFormats),
  };
}
