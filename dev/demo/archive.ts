import { insertAttachment } from '@/database/attachments';
import type { Session } from '@/database/connection';
import { updateNameplatePath } from '@/database/systems';
import type { AttachmentDetails, AttachmentKind, AttachmentOwner } from '@/domain/attachment';
import type { ServiceContext } from '@/services/serviceContext';
import { type NewFile, saveFilesWithRecords } from '@/services/storedFiles';

import type { DemoRecords } from './customers';
import { buildManualPdf } from './manualPdf';

/** Image files. The preview draws them on a canvas, which Node lacks. */
export type DemoPictures = Record<'floorPlan' | 'logo' | 'nameplate', Uint8Array>;

export async function seedArchive(
  context: ServiceContext,
  records: DemoRecords,
  pictures: DemoPictures,
): Promise<void> {
  const butcher: AttachmentOwner = { ownerType: 'customer', ownerId: records.customerIds.butcher };
  const coldRoom: AttachmentOwner = { ownerType: 'system', ownerId: records.systemIds.coldRoom };

  function saveFile(
    kind: AttachmentKind,
    bytes: Uint8Array,
    writeRecord: (session: Session, path: string) => Promise<unknown>,
  ) {
    const file: NewFile = {
      extension: kind === 'pdf' ? 'pdf' : 'jpg',
      write: (path) => context.device.fileStore.writeBytes(path, bytes),
    };
    return saveFilesWithRecords(context, [file], (session, [path = '']) =>
      writeRecord(session, path),
    );
  }

  function addPdf(owner: AttachmentOwner, details: AttachmentDetails, lines: string[]) {
    const { bytes } = buildManualPdf(details.title, [{ heading: details.title, lines }]);
    return saveFile('pdf', bytes, (session, path) =>
      insertAttachment(session, owner, { ...details, kind: 'pdf', path }),
    );
  }

  await addPdf(butcher, { title: 'Maintenance contract', category: 'contract' }, [
    'Between Frigo Service Emilia and Macelleria Conti.',
    'Two service visits a year, including the statutory leak check.',
    'Breakdowns are attended within one working day.',
  ]);
  await addPdf(butcher, { title: 'Fan motor invoice', category: 'invoice' }, [
    'Supply and fitting of one evaporator fan motor.',
  ]);
  await addPdf(coldRoom, { title: 'Commissioning certificate', category: 'certificate' }, [
    'Nordfrost CU-240, serial number 24A0071938.',
    'Pressure tested with nitrogen, evacuated and charged with 12 kg of R-448A.',
  ]);
  await saveFile('photo', pictures.floorPlan, (session, path) =>
    insertAttachment(session, butcher, {
      title: 'Ground floor',
      category: 'floorPlan',
      kind: 'photo',
      path,
    }),
  );

  await saveFile('photo', pictures.nameplate, (session, path) =>
    updateNameplatePath(session, coldRoom.ownerId, path),
  );
}
