import { isPro, type ProFeature, ProRequiredError } from '@/domain/proPolicy';
import type { Profile } from '@/domain/profile';

import type { Session } from './connection';
import {
  buildSelectList,
  insertRecord,
  queryFirstRow,
  type StoredRow,
  updateRecord,
} from './records';

const PROFILE_COLUMNS = buildSelectList('profile', [
  'businessName',
  'address',
  'phone',
  'email',
  'taxNumber',
  'technicianName',
  'certificateNumber',
  'logoPath',
  'currency',
  'paperSize',
  'language',
  'theme',
  'pressureUnit',
  'pressureReference',
  'temperatureUnit',
  'massUnit',
  'altitudeM',
  'showsStatutoryDates',
  'proSource',
] satisfies (keyof Profile)[]);

async function queryProfileRow<Row>(session: Session, columns: string): Promise<Row> {
  const row = await queryFirstRow<Row>(session, `SELECT ${columns} FROM profile`);
  if (!row) throw new Error('table=profile has no row');
  return row;
}

export async function insertProfileIfMissing(
  session: Session,
  createProfile: () => Profile,
): Promise<void> {
  if (await queryFirstRow(session, 'SELECT id FROM profile')) return;
  await insertRecord(session, 'profile', createProfile());
}

export async function getProfile(session: Session): Promise<Profile> {
  const row = await queryProfileRow<StoredRow<Profile>>(session, PROFILE_COLUMNS);
  return { ...row, showsStatutoryDates: row.showsStatutoryDates === 1 };
}

export async function updateProfile(session: Session, changes: Partial<Profile>): Promise<void> {
  const { id } = await queryProfileRow<{ id: string }>(session, 'id');
  await updateRecord(session, 'profile', id, changes);
}

/** Call inside the transaction that writes Pro data. */
export async function assertPro(session: Session, feature: ProFeature): Promise<void> {
  const { proSource } = await getProfile(session);
  if (!isPro(proSource)) throw new ProRequiredError(feature);
}
