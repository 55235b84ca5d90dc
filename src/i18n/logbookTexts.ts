/** The wording of F-gas records, shared by the logbook's screen and its PDF. */
import type { LeakCheckRecord, RefrigerantMovement, RefrigerantOrigin } from '@/domain/job';
import type { LogbookEntry, LogbookSummary } from '@/domain/logbook';

import type { Formats } from './formats';
import type { Translate } from './index';

/** The method, location and repair, each `null` or empty if it was not recorded. */
export function listLeakCheckFacts({ method, location, repair }: LeakCheckRecord, t: Translate) {
  return [
    { label: t('documents.leakCheck.method'), value: method && t(`jobs.leakMethod.${method}`) },
    { label: t('documents.leakCheck.location'), value: location },
    { label: t('documents.leakCheck.repair'), value: repair },
  ];
}

export function describeLeakCheckDetails(leakCheck: LeakCheckRecord, t: Translate): string {
  return listLeakCheckFacts(leakCheck, t)
    .filter(({ value }) => value)
    .map((fact) => t('documents.labelledValue', fact))
    .join('\n');
}

export function describeMovement(
  { direction, quantityKg, refrigerantCode }: RefrigerantMovement,
  t: Translate,
  formats: Formats,
): string {
  return t(`logbook.movement.${direction}`, {
    quantity: formats.mass.format(Number(quantityKg)),
    refrigerant: refrigerantCode,
  });
}

export function describeMovementDetails(
  { origin, facility, cylinderNumber }: RefrigerantMovement,
  t: Translate,
): string {
  return [
    origin && t(`jobs.origin.${origin}`),
    facility,
    cylinderNumber && t('logbook.cylinder', { number: cylinderNumber }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeAddedOrigin(origin: RefrigerantOrigin, t: Translate): string {
  return t('documents.labelledValue', {
    label: t('jobs.direction.added'),
    value: t(`jobs.origin.${origin}`),
  });
}

export function describeCertificate(
  { certificateNumber }: Pick<LogbookEntry, 'certificateNumber'>,
  t: Translate,
): string {
  return certificateNumber && t('documents.certificate', { number: certificateNumber });
}

export function listSummaryFacts(summary: LogbookSummary, t: Translate, formats: Formats) {
  const { lastLeakCheckDate, addedAtInstallationKg, addedInServiceKg, recoveredKg } = summary;
  return [
    {
      label: t('logbook.lastLeakCheck'),
      value: lastLeakCheckDate ? formats.formatDate(lastLeakCheckDate) : t('logbook.noLeakCheck'),
    },
    { label: t('logbook.addedAtInstallation'), value: formats.mass.format(addedAtInstallationKg) },
    { label: t('logbook.addedInService'), value: formats.mass.format(addedInServiceKg) },
    { label: t('jobs.direction.recovered'), value: formats.mass.format(recoveredKg) },
  ];
}
