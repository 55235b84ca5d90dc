import type { Session } from '@/database/connection';
import { insertCustomer } from '@/database/customers';
import { insertSystem } from '@/database/systems';
import { type CustomerFields, EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { EMPTY_SYSTEM_FIELDS, type SystemFields } from '@/domain/system';

import { getDateFromToday } from './dates';

const CABINET_COUNT = 30;

export type DemoRecords = Awaited<ReturnType<typeof seedCustomers>>;

export async function seedCustomers(session: Session) {
  const addCustomer = (fields: Partial<CustomerFields>) =>
    insertCustomer(session, { ...EMPTY_CUSTOMER_FIELDS, ...fields });
  const addSystem = (customerId: string, fields: Partial<SystemFields>) =>
    insertSystem(session, customerId, { ...EMPTY_SYSTEM_FIELDS, ...fields });

  const customerIds = {
    butcher: await addCustomer({
      name: 'Macelleria Conti',
      businessType: 'Butcher',
      address: 'Via Roma 14, Bologna',
      phone: '+39 051 555 0142',
      email: 'conti@example.com',
      openingHours: '07:30–13:00',
      accessNotes: 'Use the yard entrance',
      contactName: 'Shop manager',
      contactPhone: '+39 333 555 0117',
    }),
    hotel: await addCustomer({
      name: 'Hotel Belvedere',
      businessType: 'Hotel',
      address: 'Viale dei Colli 3, Imola',
      phone: '+39 0542 555 019',
      accessNotes: 'Key at reception',
      contactName: 'Front desk',
    }),
    supermarket: await addCustomer({
      name: 'Supermercato Aurora',
      businessType: 'Supermarket',
      address: 'Via Emilia 210, San Lazzaro',
      phone: '+39 051 555 0188',
      openingHours: '08:00–20:30',
      contactName: 'Store manager',
    }),
    gelateria: await addCustomer({
      name: 'Gelateria Nuvola',
      businessType: 'Ice cream shop',
      address: 'Piazza Verdi 2, Modena',
      phone: '+39 059 555 0163',
      openingHours: '11:00–23:00',
    }),
    warehouse: await addCustomer({
      name: 'Müller & Söhne Tiefkühllogistik und Lebensmittelgroßhandel KG',
      businessType: 'Cold store',
      address: 'Gewerbegebiet Süd 118, 39100 Bozen',
      phone: '+39 0471 555 070',
    }),
  };

  const systemIds = {
    coldRoom: await addSystem(customerIds.butcher, {
      label: 'Cold room',
      brand: 'Nordfrost',
      model: 'CU-240',
      serial: '24A0071938',
      refrigerantCode: 'R-448A',
      chargeKg: 12,
      warrantyUntil: getDateFromToday(70),
    }),
    displayCounter: await addSystem(customerIds.butcher, {
      label: 'Display counter',
      brand: 'Vetrafrio',
      model: 'DC-250',
      serial: 'VF-551902',
      refrigerantCode: 'R-290',
      chargeKg: 0.15,
      isHermeticallySealed: true,
    }),
    roofChiller: await addSystem(customerIds.hotel, {
      label: 'Roof chiller',
      brand: 'Aerotherm',
      model: 'AC-180',
      serial: 'AT20-88412',
      refrigerantCode: 'R-513A',
      chargeKg: 50,
      warrantyUntil: getDateFromToday(-400),
    }),
    lobbySplit: await addSystem(customerIds.hotel, {
      label: 'Lobby split',
      brand: 'Aerotherm',
      model: 'SP-71',
      serial: 'AT23-10277',
      refrigerantCode: 'R-32',
      chargeKg: 1.9,
    }),
    batchFreezer: await addSystem(customerIds.gelateria, {
      label: 'Batch freezer',
      brand: 'Polaria',
      model: 'BF-60',
      serial: 'PL-004417',
      refrigerantCode: 'R-452A',
      chargeKg: 3.2,
    }),
    freezerStore: await addSystem(customerIds.warehouse, {
      label: 'Freezer store',
      brand: 'Nordfrost',
      model: 'RK-900',
      serial: '14C0002291',
      refrigerantCode: 'R-404A',
      chargeKg: 130,
      hasLeakDetection: true,
    }),
  };

  const cabinetIds: string[] = [];
  for (let cabinetNumber = 1; cabinetNumber <= CABINET_COUNT; cabinetNumber++) {
    cabinetIds.push(
      await addSystem(customerIds.supermarket, {
        label: `Cabinet ${cabinetNumber}`,
        brand: 'Vetrafrio',
        model: 'MD-375',
        serial: `VF-${730100 + cabinetNumber}`,
        refrigerantCode: 'R-449A',
        chargeKg: 2.4,
      }),
    );
  }
  return { customerIds, systemIds, cabinetIds };
}
