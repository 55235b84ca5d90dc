import type { Session } from '@/database/connection';
import { findPartByCode } from '@/database/parts';
import { createQuoteLine, DEFAULT_VALIDITY_DAYS, type QuoteLineFields } from '@/domain/quote';
import { insertDraftQuote } from '@/services/editQuote';
import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';
import { getDateFromToday } from './dates';

function buildLabour(workers: number, hours: string): QuoteLineFields {
  return { kind: 'labour', description: 'Labour', workers, hours, unitPrice: '45' };
}

function buildCommonFields(session: Session, ageDays: number, lines: QuoteLineFields[]) {
  return {
    issueDate: getDateFromToday(-ageDays),
    validUntil: getDateFromToday(DEFAULT_VALIDITY_DAYS - ageDays),
    calloutFee: '50',
    taxPct: '22',
    lines: lines.map((fields) => createQuoteLine(session.createId(), fields)),
  };
}

async function loadPartLine(session: Session, code: string, qty: string): Promise<QuoteLineFields> {
  const part = await findPartByCode(session, code);
  if (!part) throw new Error(`No demo part has code=${code}`);
  const description = `${part.name} (${code})`;
  return { kind: 'part', description, partId: part.id, unitPrice: part.unitPrice, qty };
}

async function insertDemoQuotes(session: Session, { customerIds, systemIds }: DemoRecords) {
  await insertDraftQuote(session, {
    customerId: customerIds.hotel,
    status: 'rejected',
    subject: 'Replace the lobby split',
    ...buildCommonFields(session, 52, [
      { kind: 'item', description: 'Inverter split, 7 kW, R-32', unitPrice: '1890' },
      { kind: 'item', description: 'Insulated line set', unit: 'm', qty: '12', unitPrice: '18.5' },
      buildLabour(2, '6'),
    ]),
  });
  await insertDraftQuote(session, {
    customerId: customerIds.supermarket,
    status: 'sent',
    subject: 'Cabinet fan motors',
    ...buildCommonFields(session, 36, [
      await loadPartLine(session, 'FM-16', '6'),
      buildLabour(1, '4.5'),
    ]),
  });
  await insertDraftQuote(session, {
    customerId: customerIds.hotel,
    systemId: systemIds.roofChiller,
    status: 'accepted',
    subject: 'Chiller fan capacitors',
    ...buildCommonFields(session, 9, [
      await loadPartLine(session, 'CAP-35', '2'),
      { kind: 'item', description: 'Condenser coil wash', unit: 'lump', unitPrice: '120' },
      buildLabour(1, '2'),
    ]),
  });
  await insertDraftQuote(session, {
    customerId: customerIds.butcher,
    systemId: systemIds.coldRoom,
    status: 'sent',
    subject: 'Repair the liquid line and recharge',
    notes: 'Payment within 30 days. The cold room must be empty on the day of the work.',
    ...buildCommonFields(session, 3, [
      buildLabour(2, '3'),
      { kind: 'refrigerant', description: 'Refrigerant R-448A', qty: '4.5', unitPrice: '68' },
      await loadPartLine(session, 'FD-083', '1'),
      { kind: 'item', description: 'Compressor oil', unit: 'l', qty: '0.5', unitPrice: '24.75' },
      { kind: 'item', description: 'Pressure test and evacuation', unit: 'lump', unitPrice: '85' },
    ]),
  });
  await insertDraftQuote(session, {
    customerId: customerIds.supermarket,
    subject: 'Night blinds',
    ...buildCommonFields(session, 0, [
      { kind: 'item', description: 'Night blind, 1.25 m', qty: '8' },
      buildLabour(2, '2.5'),
    ]),
  });
}

export function seedQuotes({ database }: ServiceContext, records: DemoRecords): Promise<void> {
  return database.runTransaction((session) => insertDemoQuotes(session, records));
}
