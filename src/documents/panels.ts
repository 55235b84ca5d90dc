import type { CustomerFields } from '@/domain/customer';
import { assessLeakCheck } from '@/domain/leakCheck';
import type { BusinessDetails } from '@/domain/profile';
import type { SystemFields } from '@/domain/system';
import { formatRuleQuantity } from '@/i18n/leakCheckText';

import { joinDetails, type Panel } from './blocks';
import type { DocumentLocale } from './printableDocument';

export function buildCustomerPanel(customer: CustomerFields, { t }: DocumentLocale): Panel {
  return {
    label: t('documents.customer.title'),
    heading: customer.name,
    text: customer.address,
    facts: [
      { label: t('documents.customer.phone'), value: customer.phone },
      { label: t('documents.customer.email'), value: customer.email },
      {
        label: t('documents.customer.contact'),
        value: joinDetails([customer.contactName, customer.contactPhone]),
      },
    ],
  };
}

export function describeModel({ brand, model }: SystemFields): string {
  return `${brand} ${model}`.trim();
}

export function buildSystemPanel(system: SystemFields, { t, formats }: DocumentLocale): Panel {
  const { co2EquivalentTonnes: tonnes } = assessLeakCheck(system);
  return {
    label: t('documents.system.title'),
    heading: system.label,
    text: describeModel(system),
    facts: [
      { label: t('documents.system.serial'), value: system.serial },
      { label: t('documents.system.refrigerant'), value: system.refrigerantCode },
      {
        label: t('documents.system.charge'),
        value: system.chargeKg === null ? null : formats.mass.format(system.chargeKg),
      },
      {
        label: t('documents.system.co2Equivalent'),
        value: tonnes === null ? null : formatRuleQuantity('hfcTonnes', tonnes, formats),
      },
    ],
  };
}

export function buildTechnicianPanel(business: BusinessDetails, { t }: DocumentLocale): Panel {
  return {
    label: t('documents.technician'),
    heading: business.technicianName || business.businessName,
    text: business.technicianName && business.businessName,
    facts: [{ label: t('documents.certificateNumber'), value: business.certificateNumber }],
  };
}
