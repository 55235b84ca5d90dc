import type { Session } from '@/database/connection';
import { getCustomer } from '@/database/customers';
import { getProfile } from '@/database/profile';
import type { JobSnapshot } from '@/domain/job';
import type { System } from '@/domain/system';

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
  outcome: Pick<JobSnapshot, 'parts' | 'nextDue' | 'recheckDue'>,
): Promise<{ logoPath: string | null; snapshot: JobSnapshot }> {
  const { logoPath, snapshot } = await captureParties(session, customerId);
  return { logoPath, snapshot: { ...snapshot, system, ...outcome } };
}
