/**
 * Android can destroy the activity while the camera is open. The photo then arrives after the
 * next launch, so its target is stored before the picker opens.
 */
import { insertJobPhoto } from '@/database/jobPhotos';
import { getPreference, type Preference, setPreference } from '@/database/preferences';
import type { AttachmentDetails, AttachmentOwner } from '@/domain/attachment';
import type { JobPhoto } from '@/domain/job';
import type { SystemInput } from '@/i18n/customerSchemas';

import { addPhotoAttachments } from './attachments';
import { createPhotoFile } from './photos';
import { saveNameplate } from './saveSystem';
import type { ServiceContext } from './serviceContext';
import { saveFilesWithRecords } from './storedFiles';

/** An open system editor, with its route parameters and unsaved input. */
export interface SystemDraftTarget {
  kind: 'systemDraft';
  editorParams: {
    customerId: string;
    systemId?: string;
    duplicatedSystemId?: string;
    startsJob?: boolean;
  };
  input: SystemInput;
}

export type RecordPhotoTarget =
  | { kind: 'jobPhoto'; jobId: string; photoKind: JobPhoto['kind'] }
  | { kind: 'nameplate'; systemId: string }
  | { kind: 'attachment'; owner: AttachmentOwner; details: AttachmentDetails };

export type PhotoTarget = RecordPhotoTarget | SystemDraftTarget;

const PENDING_TARGET: Preference<PhotoTarget | null> = {
  key: 'pendingPhotoTarget',
  defaultValue: null,
};

/** Keeps `target` stored for as long as `openPicker` runs. */
export async function runWithPendingPhotoTarget<Result>(
  { database }: ServiceContext,
  target: PhotoTarget,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  await setPreference(database, PENDING_TARGET, target);
  try {
    return await openPicker();
  } finally {
    await setPreference(database, PENDING_TARGET, null);
  }
}

/** The interrupted pick, if there is one, exactly once. `paths` is empty if it was cancelled. */
export async function takePendingPhotos({
  database,
  device,
}: ServiceContext): Promise<{ target: PhotoTarget; paths: string[] } | null> {
  const target = await getPreference(database, PENDING_TARGET);
  if (!target) return null;
  await setPreference(database, PENDING_TARGET, null);
  return { target, paths: await device.photoPicker.getPendingPhotoPaths() };
}

export async function savePhotosToTarget(
  context: ServiceContext,
  target: RecordPhotoTarget,
  sourcePaths: string[],
): Promise<void> {
  if (target.kind === 'attachment') {
    await addPhotoAttachments(context, target.owner, sourcePaths, target.details);
  } else if (target.kind === 'nameplate') {
    if (sourcePaths[0]) await saveNameplate(context, target.systemId, sourcePaths[0]);
  } else {
    const files = sourcePaths.map((path) => createPhotoFile(context, path));
    await saveFilesWithRecords(context, files, async (session, paths) => {
      for (const path of paths) await insertJobPhoto(session, target.jobId, target.photoKind, path);
    });
  }
}
