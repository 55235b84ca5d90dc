/** Links between parts and the systems that they fit. */
import type { Part } from '@/domain/part';

import type { Session } from './connection';
import { PART_COLUMNS } from './parts';

export interface LinkedSystem {
  id: string;
  label: string;
  customerName: string;
}

/** Linking twice changes nothing. */
export async function linkPartToSystem(
  session: Session,
  partId: string,
  systemId: string,
): Promise<void> {
  const now = new Date().toISOString();
  await session.runStatement(
    `INSERT INTO system_parts (id, created_at, updated_at, part_id, system_id)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [session.createId(), now, now, partId, systemId],
  );
}

export async function unlinkPartFromSystem(
  session: Session,
  partId: string,
  systemId: string,
): Promise<void> {
  await session.runStatement('DELETE FROM system_parts WHERE part_id = ? AND system_id = ?', [
    partId,
    systemId,
  ]);
}

export function listSystemParts(session: Session, systemId: string): Promise<Part[]> {
  return session.queryRows(
    `SELECT ${PART_COLUMNS} FROM system_parts JOIN parts ON parts.id = system_parts.part_id
     WHERE system_id = ? ORDER BY parts.sort_key, parts.id`,
    [systemId],
  );
}

export function listPartSystems(session: Session, partId: string): Promise<LinkedSystem[]> {
  return session.queryRows(
    `SELECT systems.id, systems.label, customers.name AS customerName
     FROM system_parts
     JOIN systems ON systems.id = system_parts.system_id
     JOIN customers ON customers.id = systems.customer_id
     WHERE part_id = ? ORDER BY customers.sort_key, systems.sort_key, systems.id`,
    [partId],
  );
}
