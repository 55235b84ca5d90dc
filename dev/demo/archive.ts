import { insertAttachment } from '@/database/attachments';
import type { Session } from '@/database/connection';
import { updateNameplatePath } from '@/database/systems';
import type { AttachmentKind, AttachmentOwner } from '@/domain/attachment';
import type { ServiceContext } from '@/services/serviceContext';
import { type NewFile, saveFilesWithRecords } from '@/services/storedFiles';

import { drawFloorPlan, drawNameplate } from './archiveImages';
import type { DemoRecords } from './customers';

export async function seedArchive(context: ServiceContext, records: DemoRecords): Promise<void> {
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

  await saveFile('photo', await drawFloorPlan(), (session, path) =>
    insertAttachment(session, butcher, {
      title: 'Ground floor',
      category: 'floorPlan',
      kind: 'photo',
      path,
    }),
  );

  const nameplate = await drawNameplate('Nordfrost', [
    ['Model', 'CU-240'],
    ['Serial no.', '24A0071938'],
    ['Refrigerant', 'R-448A'],
    ['Charge', '12.0 kg'],
    ['Supply', '400 V 3~ 50 Hz'],
    ['PS high / low', '28 / 19 bar'],
  ]);
  await saveFile('photo', nameplate, (session, path) =>
    updateNameplatePath(session, coldRoom.ownerId, path),
  );
}
