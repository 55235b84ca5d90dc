/** What the customer, system and archive screens load. Each is `null` once its record is deleted. */
import type { AttachmentOwner } from '@/domain/attachment';
import { buildDuplicateLabel, EMPTY_SYSTEM_FIELDS, type SystemFields } from '@/domain/system';

import type { Session } from './connection';
import { findCustomer } from './customers';
import { searchSystems } from './customerSearch';
import { countCustomerSystems, findSystem, listCustomerSystems } from './systems';

const FIRST_SYSTEM_COUNT = 6;

export async function loadCustomerOverview(session: Session, customerId: string) {
  const customer = await findCustomer(session, customerId);
  if (!customer) return null;
  const page = { offset: 0, limit: FIRST_SYSTEM_COUNT };
  return {
    customer,
    firstSystems: await searchSystems(session, { query: '', customerId }, page),
    systemCount: await countCustomerSystems(session, customerId),
  };
}

export async function loadSystemOverview(session: Session, systemId: string) {
  const system = await findSystem(session, systemId);
  const customer = system && (await findCustomer(session, system.customerId));
  return system && customer && { system, customer };
}

export async function findOwnerName(session: Session, { ownerType, ownerId }: AttachmentOwner) {
  if (ownerType === 'customer') return (await findCustomer(session, ownerId))?.name ?? null;
  return (await findSystem(session, ownerId))?.label ?? null;
}

export interface SystemEditorData {
  customerName: string;
  initialFields: SystemFields;
  storedNameplatePath: string | null;
}

export async function loadSystemEditorData(
  session: Session,
  ids: { customerId: string; systemId?: string; duplicatedSystemId?: string },
): Promise<SystemEditorData | null> {
  const customer = await findCustomer(session, ids.customerId);
  if (!customer) return null;
  const newSystemData = {
    customerName: customer.name,
    initialFields: EMPTY_SYSTEM_FIELDS,
    storedNameplatePath: null,
  };

  if (ids.systemId) {
    const system = await findSystem(session, ids.systemId);
    return (
      system && {
        ...newSystemData,
        initialFields: system,
        storedNameplatePath: system.nameplatePath,
      }
    );
  }
  if (!ids.duplicatedSystemId) return newSystemData;
  const systems = await listCustomerSystems(session, ids.customerId);
  const original = systems.find(({ id }) => id === ids.duplicatedSystemId);
  if (!original) return null;
  const label = buildDuplicateLabel(
    original.label,
    systems.map((system) => system.label),
  );
  return { ...newSystemData, initialFields: { ...original, label, serial: '' } };
}
