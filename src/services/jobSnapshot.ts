import type { Session } from '@/database/connection';
import { findCustomer } from '@/database/customers';
import { getProfile } from '@/database/profile';
import { findSystem } from '@/database/systems';
import type { Customer } from '@/domain/customer';
import type { JobSnapshot } from '@/domain/job';
import type { System } from '@/domain/system';

export async function getSystem(session: Session, id: string): Promise<System> {
  const system = await findSystem(session, id);
  if (!system) throw new Error(`table=systems has no record with id=${id}`);
  return system;
}

export async function getCustomer(session: Session, id: string): Promise<Customer> {
  const customer = await findCustomer(session, id);
  if (!customer) throw new Error(`table=customers has no record with id=${id}`);
  return customer;
}

/** The business and the customer as they are now, for a signed document to keep. */
export async function captureParties(session: Session, customerId: string) {
  const profile = await getProfile(session);
  const { id: _id, ...customer } = await getCustomer(session, customerId);
  const business = {
    businessName: profile.businessName,
    address: profile.address,
    phone: profile.phone,
    email: profile.email,
    taxNumber: profile.taxNumber,
    technicianName: profile.technicianName,
    certificateNumber: profile.certificateNumber,
  };
  return { logoPath: profile.logoPath, snapshot: { business, customer } };
}

export async function captureJobSnapshot(
  session: Session,
  { id: _id, customerId, nameplatePath: _nameplatePath, ...system }: System,
  outcome: Pick<JobSnapshot, 'parts' | 'nextDue'>,
): Promise<{ logoPath: string | null; snapshot: JobSnapshot }> {
  const { logoPath, snapshot } = await captureParties(session, customerId);
  return { logoPath, snapshot: { ...snapshot, system, ...outcome } };
}
