import { insertCustomer } from '@/database/customers';
import { savePlan } from '@/database/plans';
import { updateProfile } from '@/database/profile';
import { insertSystem } from '@/database/systems';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';
import {
  createCustomerSheetLoader,
  createJobReportLoader,
  createLogbookLoader,
  createVisitReportLoader,
} from '@/services/documentLoaders';

import { addFinishedVisit } from '../test/documentBuilders';
import { addClosedJob } from '../test/jobBuilders';

const READINGS = {
  lpBar: 2.6,
  suctionTempC: -3.9,
  superheatK: 6,
  hpBar: 15.2,
  liquidTempC: 31,
  subcoolingK: 3,
  ambientC: 12,
  supplyC: -1.5,
  returnC: 3.2,
  currentA: 6.8,
};
const LEAK = {
  result: 'leakRepaired',
  method: 'electronic',
  location: 'Flare nut at the expansion valve',
  repair: 'Remade the flare and pressure tested',
};
const NO_LEAK = { result: 'noLeak', method: 'electronic' };
const MOVEMENTS = [
  { direction: 'recovered', quantityKg: '10.8', cylinderNumber: 'RC-20417' },
  {
    quantityKg: '12',
    origin: 'reclaimed',
    facility: 'Rigenera Gas, Via Po 8, Ferrara, certificate RG-2210',
    cylinderNumber: 'B-88213',
  },
];
const SIGNATURE = { signaturePath: 'files/signature', signerName: 'Store manager' };
const LONG_NOTE =
  'The condenser was heavily fouled with grease from the kitchen extract. We recommend moving the extract outlet, or cleaning the coil every three months.\n';

function listPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => {
    const kind = index % 2 === 0 ? 'before' : 'after';
    return { kind, path: `files/${index % 5 === 4 ? 'portrait' : kind}` };
  });
}

function buildChecklist(t, hasFault) {
  return t('jobs.builtInTemplates.refrigeration.items')
    .split('\n')
    .map((text, index) => ({
      text,
      status: index === 5 ? 'notApplicable' : 'checked',
      faultNote:
        hasFault && index === 1 ? 'The left fan bearing is noisy and should be replaced.' : '',
    }));
}

async function addSite({ database }, customerFields, systemCount) {
  const customerId = await insertCustomer(database, {
    ...EMPTY_CUSTOMER_FIELDS,
    ...customerFields,
  });
  const systemIds = [];
  for (let index = 0; index < systemCount; index++) {
    const systemId = await insertSystem(database, customerId, {
      ...EMPTY_SYSTEM_FIELDS,
      label:
        index === 7
          ? 'Tiefkühlzelle Warenannahme hinter der Laderampe Nord'
          : `Cold room ${index + 1}`,
      brand: 'Nordfrost',
      model: 'CU-240',
      serial: `24A00719${index + 10}`,
      refrigerantCode: ['R-448A', 'R-290', 'R-1234ze(E)', 'R-404A'][index % 4],
      chargeKg: index === 9 ? null : [12, 0.15, 130, 2.45][index % 4],
      warrantyUntil: index % 3 === 0 ? '2027-03-21' : null,
    });
    await savePlan(database, systemId, {
      mode: 'manual',
      intervalMonths: 6,
      lastServiceDate: '2026-09-14',
      lastLeakCheckDate: '2026-09-14',
    });
    systemIds.push(systemId);
  }
  return { customerId, systemIds };
}

async function addVisit(context, t, { customerId, systemIds }) {
  const entries = [];
  for (const [index, systemId] of systemIds.entries()) {
    if (index % 9 === 1) {
      entries.push({ systemId, skipReason: 'Full of stock, no access' });
      continue;
    }
    const hasFault = index % 7 === 2;
    const jobId = await addClosedJob(context, systemId, {
      checklist: buildChecklist(t, hasFault),
      readings: READINGS,
      leakCheck: hasFault ? LEAK : NO_LEAK,
      movements: hasFault ? [{ quantityKg: '0.8' }] : [],
      photos: listPhotos(index % 3 === 0 ? 2 : 0),
      snapshot: { nextDue: '2027-07-05' },
    });
    entries.push({ systemId, jobId });
  }
  return addFinishedVisit(context, customerId, entries, SIGNATURE);
}

async function addHistory(context, systemId, jobCount) {
  for (let index = 0; index < jobCount; index++) {
    await addClosedJob(context, systemId, {
      doneDate: `${2026 - Math.floor(index / 4)}-${['11', '08', '05', '02'][index % 4]}-12`,
      kind:
        index === jobCount - 1 ? 'installation' : ['service', 'leakRecheck', 'repair'][index % 3],
      leakCheck: index % 3 === 2 ? LEAK : NO_LEAK,
      movements: index % 3 === 2 ? MOVEMENTS : [],
    });
  }
}

/** Fills the database, and gives a loader for a short and a long sample of each document. */
export async function seedSampleDocuments(context, t) {
  const { database } = context;
  const butcher = await addSite(
    context,
    {
      name: 'Macelleria Conti',
      businessType: 'Butcher',
      address: 'Via Roma 14, Bologna',
      phone: '+39 051 555 0142',
      email: 'conti@example.com',
      openingHours: '07:30–13:00',
      accessNotes: 'Use the yard entrance',
      contactName: 'Shop manager',
    },
    3,
  );
  const warehouse = await addSite(
    context,
    {
      name: 'Müller & Söhne <Kühlung> Tiefkühllogistik und Großhandel KG',
      address: 'Gewerbegebiet Süd 118\n39100 Bozen',
      email: 'technische.gebaeudeausruestung@tiefkuehllogistik.example.com',
    },
    30,
  );
  const [coldRoomId, , chillerId] = butcher.systemIds;
  const addReport = async (systemId, fields) =>
    createJobReportLoader(await addClosedJob(context, systemId, fields));

  await updateProfile(database, {
    businessName: 'Frigo Service Emilia',
    phone: '+39 051 555 0100',
  });
  const minimalReport = await addReport(chillerId, { kind: 'repair', isCustomerUnavailable: true });
  await updateProfile(database, {
    address: 'Via dell’Industria 22\n40138 Bologna',
    email: 'service@example.com',
    taxNumber: 'IT 00000000000',
    technicianName: 'Demo technician',
    certificateNumber: 'FG-000123',
    logoPath: 'files/logo',
  });
  await addHistory(context, coldRoomId, 3);
  await addHistory(context, warehouse.systemIds[7], 30);
  const service = { ...SIGNATURE, readings: READINGS, snapshot: { nextDue: '2027-07-05' } };
  const repair = { ...service, checklist: buildChecklist(t, true), leakCheck: LEAK };
  const parts = [
    { code: 'FD-083', name: 'Filter drier 3/8″', qty: '1' },
    { code: '00123', name: 'Polyolester oil, 1 l', qty: '0.5' },
  ];

  return {
    'report-minimal': minimalReport,
    'report-short': await addReport(coldRoomId, {
      ...service,
      checklist: buildChecklist(t, false),
      leakCheck: NO_LEAK,
    }),
    'report-8-photos': await addReport(warehouse.systemIds[0], {
      ...repair,
      photos: listPhotos(8),
    }),
    'report-long': await addReport(warehouse.systemIds[7], {
      ...repair,
      movements: MOVEMENTS,
      photos: listPhotos(20),
      notes: LONG_NOTE.repeat(3),
      snapshot: { parts, nextDue: '2027-07-05', recheckDue: '2027-02-05' },
    }),
    'sheet-short': createCustomerSheetLoader(butcher.customerId),
    'sheet-long': createCustomerSheetLoader(warehouse.customerId),
    'logbook-short': createLogbookLoader(coldRoomId),
    'logbook-long': createLogbookLoader(warehouse.systemIds[7]),
    'visit-short': createVisitReportLoader(await addVisit(context, t, butcher)),
    'visit-long': createVisitReportLoader(await addVisit(context, t, warehouse)),
  };
}
