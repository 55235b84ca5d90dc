import type { Language } from '@/domain/profile';
import type { Translate } from '@/i18n';
import type { Formats } from '@/i18n/formats';

import type { Html } from './html';

/** The language and units that a document is written in. */
export interface DocumentLocale {
  language: Language;
  t: Translate;
  formats: Formats;
}

export interface PrintableDocument {
  /** With its extension. */
  fileName: string;
  content: Html;
}
