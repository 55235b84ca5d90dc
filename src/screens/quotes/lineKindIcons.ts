import type { QuoteLine } from '@/domain/quote';
import type { IconName } from '@/theme';

export const LINE_KIND_ICONS: Record<QuoteLine['kind'], IconName> = {
  item: 'pricetag',
  labour: 'people',
  refrigerant: 'snow',
  part: 'cube',
};
