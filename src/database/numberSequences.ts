import type { Session } from './connection';
import { queryCount } from './records';

/** The next number of `series`, such as `2027-0042`. Call inside the transaction that stores it. */
export async function allocateDocumentNumber(
  session: Session,
  series: 'report' | 'quote' | 'visit',
  year: number,
): Promise<string> {
  await session.runStatement(
    `INSERT INTO number_sequences VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET last_number = last_number + 1`,
    [series, year],
  );
  const lastNumber = await queryCount(
    session,
    'SELECT last_number AS count FROM number_sequences WHERE series = ? AND year = ?',
    [series, year],
  );
  return `${year}-${String(lastNumber).padStart(4, '0')}`;
}
