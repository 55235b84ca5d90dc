import { assertIntegrity, countRecords, describeSchema } from '@/database/backup';
import { SCHEMA_VERSION } from '@/database/migrations';
import { getProfile } from '@/database/profile';
import { listReferencedPaths } from '@/database/storedFiles';
import type { ZipEntry } from '@/device/fileExchange';
import type { RecordCounts } from '@/domain/backup';
import { describeCause, isDiskFullError, LocalizedError } from '@/i18n/errors';

import type { ServiceContext } from '../serviceContext';
import {
  assertFreeSpace,
  createTemporaryPath,
  FILES_DIRECTORY,
  listStoredFileSizes,
} from '../storedFiles';
import {
  type BackupManifest,
  DATABASE_NAME,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  runOnSnapshot,
} from './backupFormat';

const MAXIMUM_MANIFEST_BYTES = 64 * 1024;
const STORED_PATH_PATTERN = new RegExp(`^${FILES_DIRECTORY}/[\\w-]+\\.(jpg|png|pdf)$`);
const UNSAFE_NAME_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** A validated backup, extracted into the cache. */
export interface StagedBackup {
  stagingDirectory: string;
  /** The directory that holds the manifest, with a trailing `/`. */
  contentRoot: string;
  /** The size of each file that the database refers to. */
  fileSizes: Map<string, number>;
  createdAt: string;
  counts: RecordCounts;
}

type Refusal = 'notZip' | 'foreign' | 'newer' | 'damaged';

function createRefusal(refusal: Refusal, message: string): LocalizedError {
  return new LocalizedError(message, `backup.refusal.${refusal}`);
}

/** Turns any failure of `step` but a full disk into `refusal`. */
async function refuseOnFailure<Result>(
  refusal: Refusal,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof LocalizedError || isDiskFullError(error)) throw error;
    throw createRefusal(refusal, describeCause(error));
  }
}

/** A backup that a computer unpacked and zipped again has its content one directory down. */
function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const entry = entries.find(({ name }) => name.replace(/^[^/]+\//, '') === MANIFEST_NAME);
  if (!entry || entry.uncompressedBytes > MAXIMUM_MANIFEST_BYTES) {
    throw createRefusal('foreign', `The archive has no ${MANIFEST_NAME} within the size limit`);
  }
  return entry;
}

async function parseManifest(text: string): Promise<BackupManifest> {
  const { schemaVersion } = await refuseOnFailure('foreign', async () =>
    manifestHeaderSchema.parse(JSON.parse(text)),
  );
  if (schemaVersion > SCHEMA_VERSION) {
    throw createRefusal('newer', `schemaVersion=${schemaVersion} exceeds ${SCHEMA_VERSION}`);
  }
  return manifestSchema.parse(JSON.parse(text));
}

async function validateContent(
  { database, device }: ServiceContext,
  contentRoot: string,
  manifest: BackupManifest,
) {
  const snapshotPath = contentRoot + DATABASE_NAME;
  if (!(await device.fileStore.exists(snapshotPath)))
    throw new Error(`${DATABASE_NAME} is missing`);
  const expectedSchema = await describeSchema(database);
  const { counts, paths } = await runOnSnapshot(device, snapshotPath, async (snapshot) => {
    await assertIntegrity(snapshot);
    if ((await describeSchema(snapshot)) !== expectedSchema) throw new Error('The schema differs');
    await getProfile(snapshot);
    return {
      counts: await countRecords(snapshot),
      paths: new Set(await listReferencedPaths(snapshot)),
    };
  });

  const invalidPath = [...paths].find((path) => !STORED_PATH_PATTERN.test(path));
  if (invalidPath !== undefined) throw new Error(`path=${invalidPath} is not a stored file path`);
  const extractedSizes = await listStoredFileSizes(device.fileStore, contentRoot);
  const fileSizes = new Map([...extractedSizes].filter(([path]) => paths.has(path)));
  if (fileSizes.size !== manifest.fileCount) {
    throw new Error(`The archive has ${fileSizes.size} files, but fileCount=${manifest.fileCount}`);
  }
  return { counts, fileSizes };
}

/** Extracts and checks the archive without touching the app's data. Throws the cause of a refusal. */
export async function stageBackup(
  context: ServiceContext,
  archivePath: string,
): Promise<StagedBackup> {
  const { fileStore, zipArchive } = context.device;
  const entries = await refuseOnFailure('notZip', () => zipArchive.listEntries(archivePath));
  const manifestName = findManifestEntry(entries).name;
  const unsafeEntry = entries.find(({ name }) => UNSAFE_NAME_PATTERN.test(name));
  if (unsafeEntry) throw createRefusal('damaged', `name=${unsafeEntry.name} leaves the archive`);

  const stagingDirectory = createTemporaryPath(context, 'restore');
  const contentRoot = `${stagingDirectory}/${manifestName.slice(0, -MANIFEST_NAME.length)}`;
  try {
    return await refuseOnFailure('damaged', async () => {
      await zipArchive.extractArchive(archivePath, stagingDirectory, [manifestName]);
      const manifest = await parseManifest(await fileStore.readText(contentRoot + MANIFEST_NAME));
      await fileStore.delete(stagingDirectory);

      // The database is written three times: staged, into the write-ahead log, and in place.
      const countCopies = (name: string) => (name.endsWith(DATABASE_NAME) ? 3 : 1);
      await assertFreeSpace(
        fileStore,
        entries.reduce((sum, entry) => sum + entry.uncompressedBytes * countCopies(entry.name), 0),
      );
      await zipArchive.extractArchive(archivePath, stagingDirectory);
      const content = await validateContent(context, contentRoot, manifest);
      return { stagingDirectory, contentRoot, createdAt: manifest.createdAt, ...content };
    });
  } catch (error) {
    await fileStore.delete(stagingDirectory);
    throw error;
  }
}
