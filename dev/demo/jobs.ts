import { getSystem } from '@/database/systems';
import { addJobPart } from '@/database/jobParts';
import { getJob, updateOpenJob } from '@/database/jobs';
import { findPartByCode } from '@/database/parts';
import { saveRefrigerantMovement } from '@/database/refrigerantMovements';
import { addStock } from '@/database/stockMovements';
import type { JobReadings } from '@/domain/job';
import { calculateSaturationPressureBar } from '@/domain/saturation';
import { closeJob } from '@/services/closeJob';
import { addJobPhotos, signJob } from '@/services/jobFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { startJob } from '@/services/startJob';
import { createTemporaryPath } from '@/services/storedFiles';

import type { DemoRecords } from './customers';
import { type DemoJob, listDemoJobs } from './jobHistory';
import { drawCondenserPhoto, drawSignature } from './jobImages';

const USED_PART_CODES = ['SV-230', 'NTC-10'];
const FAULT_NOTE = 'Door seal is torn at the hinge side';

function buildReadings(empty: JobReadings, refrigerantCode: string, cycle: DemoJob['cycle']) {
  const [evaporatingC, condensingC, superheatK, subcoolingK] = cycle;
  function calculateGaugeBar(temperatureC: number, phase: 'dew' | 'bubble') {
    const absoluteBar = calculateSaturationPressureBar({ refrigerantCode, temperatureC, phase });
    return absoluteBar && Number((absoluteBar - empty.atmosphericBar).toFixed(2));
  }
  return {
    ...empty,
    lpBar: calculateGaugeBar(evaporatingC, 'dew'),
    hpBar: calculateGaugeBar(condensingC, 'bubble'),
    suctionTempC: evaporatingC + superheatK,
    liquidTempC: condensingC - subcoolingK,
    ambientC: condensingC - 14,
    supplyC: evaporatingC + 8,
    returnC: evaporatingC + 11.5,
    currentA: Math.round(condensingC * 2) / 10,
  };
}

async function writeTemporaryImage(context: ServiceContext, bytes: Uint8Array) {
  const path = createTemporaryPath(context, 'demo.bmp');
  await context.device.fileStore.writeBytes(path, bytes);
  return path;
}

async function addPhotosPartsAndSignature(context: ServiceContext, jobId: string) {
  const { database, device } = context;
  for (const kind of ['before', 'after'] as const) {
    const photo = drawCondenserPhoto({ isDirty: kind === 'before' });
    await addJobPhotos(context, jobId, kind, [await writeTemporaryImage(context, photo)]);
  }

  const targetPath = createTemporaryPath(context, 'signature.png');
  const sourcePath = await writeTemporaryImage(context, drawSignature());
  await device.imageConverter.convertImage({
    sourcePath,
    targetPath,
    format: 'png',
    maxLongEdgePx: 480,
  });
  const pngBase64 = await device.fileStore.readBase64(targetPath);

  await database.runTransaction(async (session) => {
    for (const code of USED_PART_CODES) {
      const part = await findPartByCode(session, code);
      if (!part) throw new Error(`The demo has no part with code=${code}`);
      // Receiving the part first leaves the demo's stock levels as they are.
      await addStock(session, part.id, '1');
      await addJobPart(session, jobId, part.id, '1');
    }
  });
  await signJob(context, jobId, { pngBase64, signerName: 'Shop manager' });
}

async function addClosedJob(context: ServiceContext, demoJob: DemoJob) {
  const { systemId, kind, doneDate, cycle, leakCheck, addedGas, notes, isDetailed } = demoJob;
  const doneAt = new Date(`${doneDate}T10:30`);
  const jobId = await startJob(context, { systemId, kind });
  await context.database.runTransaction(async (session) => {
    const { checklist, readings } = await getJob(session, jobId);
    const { refrigerantCode } = await getSystem(session, systemId);
    await updateOpenJob(session, jobId, {
      scheduledFor: doneDate,
      startedAt: doneAt.toISOString(),
      checklist: checklist.map((item, index) => ({
        ...item,
        status: 'checked',
        faultNote: isDetailed && index === checklist.length - 1 ? FAULT_NOTE : '',
      })),
      readings: buildReadings(readings, refrigerantCode, cycle),
      leakCheck,
      notes,
      isCustomerUnavailable: true,
    });
    if (addedGas)
      await saveRefrigerantMovement(session, jobId, { ...addedGas, direction: 'added' });
  });
  if (isDetailed) await addPhotosPartsAndSignature(context, jobId);
  await closeJob(context, jobId, doneAt);
}

async function addJobInProgress(context: ServiceContext, systemId: string) {
  const jobId = await startJob(context, { systemId, kind: 'service' });
  const { checklist } = await getJob(context.database, jobId);
  await updateOpenJob(context.database, jobId, {
    checklist: checklist.map((item, index) => (index < 3 ? { ...item, status: 'checked' } : item)),
  });
}

export async function seedJobs(context: ServiceContext, records: DemoRecords): Promise<void> {
  for (const demoJob of listDemoJobs(records)) await addClosedJob(context, demoJob);
  await addJobInProgress(context, records.systemIds.lobbySplit);
}
