import { isCurrencyCode } from './currency';
import { UNIT_PRESETS, type UnitSettings } from './units';

export const LANGUAGES = ['en', 'it', 'es', 'fr', 'de', 'pt'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const PAPER_SIZES = ['a4', 'letter'] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type PaperSize = (typeof PAPER_SIZES)[number];
export type ProSource = 'none' | 'purchase' | 'legacy';

/** What a document prints about the technician's business. */
export interface BusinessDetails {
  businessName: string;
  address: string;
  phone: string;
  email: string;
  taxNumber: string;
  technicianName: string;
  certificateNumber: string;
}

export interface Profile extends BusinessDetails, UnitSettings {
  logoPath: string | null;
  currency: string;
  paperSize: PaperSize;
  language: Language;
  theme: ThemeChoice;
  /** Whether EU leak-check dates and rechecks are scheduled and shown. */
  showsStatutoryDates: boolean;
  proSource: ProSource;
}

interface RegionalDefaults {
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
}

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX'];

export function selectLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? 'en';
}

export function createDefaultProfile(defaults: RegionalDefaults): Profile {
  const { languageTags, regionCode, currencyCode } = defaults;
  return {
    businessName: '',
    address: '',
    phone: '',
    email: '',
    taxNumber: '',
    technicianName: '',
    certificateNumber: '',
    logoPath: null,
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'EUR',
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4',
    language: selectLanguage(languageTags),
    theme: 'system',
    ...UNIT_PRESETS[regionCode === 'US' ? 'imperial' : 'metric'],
    pressureReference: 'gauge',
    altitudeM: 0,
    showsStatutoryDates: true,
    proSource: 'none',
  };
}
