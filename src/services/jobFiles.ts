import { deleteJobPhoto, insertJobPhoto } from '@/database/jobPhotos';
import { updateOpenJob } from '@/database/jobs';
import type { JobPhoto } from '@/domain/job';

import { createPhotoFile } from './photos';
import type { ServiceContext } from './serviceContext';
import { type NewFile, runTransactionReleasingFiles, saveFilesWithRecords } from './storedFiles';

export interface Signature {
  pngBase64: string;
  signerName: string;
}

export function createSignatureFile({ device }: ServiceContext, signature: Signature): NewFile {
  return {
    extension: 'png',
    write: (path) => device.fileStore.writeBase64(path, signature.pngBase64),
  };
}

/** Each photo commits separately, so that a failure keeps the earlier ones. */
export async function addJobPhotos(
  context: ServiceContext,
  jobId: string,
  kind: JobPhoto['kind'],
  sourcePaths: string[],
): Promise<void> {
  for (const sourcePath of sourcePaths) {
    await saveFilesWithRecords(context, [createPhotoFile(context, sourcePath)], (session, paths) =>
      Promise.all(paths.map((path) => insertJobPhoto(session, jobId, kind, path))),
    );
  }
}

export function removeJobPhoto(context: ServiceContext, jobId: string, id: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) => deleteJobPhoto(session, jobId, id));
}

export function signJob(context: ServiceContext, jobId: string, signature: Signature) {
  return saveFilesWithRecords(
    context,
    [createSignatureFile(context, signature)],
    (session, paths) =>
      updateOpenJob(session, jobId, {
        signaturePath: paths[0],
        signerName: signature.signerName,
        isCustomerUnavailable: false,
      }),
  );
}

export function removeJobSignature(context: ServiceContext, jobId: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    updateOpenJob(session, jobId, { signaturePath: null, signerName: '' }),
  );
}
