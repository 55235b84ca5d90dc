import type { Session } from '@/database/connection';
import { insertPart } from '@/database/parts';
import { addStock, correctStock } from '@/database/stockMovements';
import { linkPartToSystem } from '@/database/systemParts';
import { addQuantities } from '@/domain/part';
import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';

/** Code, name, price, quantity, minimum and barcode. GS1 reserves the prefix 200 for in-house use. */
const PARTS = [
  ['FD-083', 'Filter drier 3/8″', '14.5', '1', '3', '2000000000015'],
  ['FM-16', 'Fan motor 16 W', '38', '0', '1', '2000000000022'],
  ['CAP-35', 'Run capacitor 35 µF', '9.8', '6', '2', '2000000000039'],
  ['SC-14', 'Schrader core', '0.6', '40', '10', '2000000000046'],
  ['SG-12', 'Sight glass 1/2″', '21', '3', '1', '2000000000053'],
  ['SV-230', 'Solenoid coil 230 V', '27.4', '4', '2', '2000000000060'],
  ['CT-38', 'Soft copper tube 3/8″, per metre', '6.2', '22.5', '10', null],
  ['SR-12', 'Start relay 1/3 hp', '11.9', '5', '2', '2000000000077'],
  ['NTC-10', 'Temperature probe NTC 10 kΩ', '8.4', '9', '4', '2000000000084'],
  ['TH-200', 'Thermostat with defrost control', '64', '2', '1', '2000000000091'],
  [
    'TXV-448-04',
    'Thermostatic expansion valve, externally equalised, orifice 04',
    '89.9',
    '2',
    '1',
    '2000000000107',
  ],
  ['POE-32', 'Synthetic oil POE 32, 1 l', '24.75', '3', '2', '2000000000114'],
] as const;

async function insertDemoParts(session: Session, { systemIds, cabinetIds }: DemoRecords) {
  const systemIdsByCode: Record<string, string[]> = {
    'FD-083': [systemIds.coldRoom, systemIds.batchFreezer],
    'FM-16': [systemIds.displayCounter, ...cabinetIds],
    'CAP-35': [systemIds.lobbySplit, systemIds.roofChiller],
    'SG-12': [systemIds.coldRoom, systemIds.freezerStore],
    'SV-230': [systemIds.coldRoom, systemIds.freezerStore],
  };
  for (const [code, name, unitPrice, qty, minQty, barcode] of PARTS) {
    const details = { code, name, unitPrice, minQty, barcode, currency: 'EUR' };
    const partId = await insertPart(session, details);
    await addStock(session, partId, addQuantities(qty, '1'));
    await correctStock(session, partId, qty);
    for (const systemId of systemIdsByCode[code] ?? []) {
      await linkPartToSystem(session, partId, systemId);
    }
  }
}

export function seedParts({ database }: ServiceContext, records: DemoRecords): Promise<void> {
  return database.runTransaction((session) => insertDemoParts(session, records));
}
