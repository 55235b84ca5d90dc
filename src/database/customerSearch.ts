/** The paged, searchable lists of customers and systems. */
import type { Customer } from '@/domain/customer';
import type { System } from '@/domain/system';

import type { Session } from './connection';
import { CUSTOMER_COLUMNS } from './customers';
import { buildSearchCondition, type Page, type StoredRow } from './records';
import { CANDIDATE_IDS, loadCandidateCondition, type SearchScope } from './searchIndex';
import { parseSystemRow, SYSTEM_COLUMNS } from './systems';

/** Lets one query mix a customer's and a system's terms, as in "aurora freezer". */
const COMBINED_SEARCH_TEXT = `customers.search_text || ' ' || systems.search_text`;
/** A superset of every combined text of one customer, which rules it out in a single test. */
const CANDIDATE_SEARCH_TEXT = `customers.search_text || ' ' || customers.systems_search_text`;

const SEARCH_SCOPE: SearchScope = {
  tables: ['customers', 'systems'],
  sql: `customers.id IN (
    SELECT id FROM customers WHERE id IN ${CANDIDATE_IDS}
    UNION SELECT customer_id FROM systems WHERE id IN ${CANDIDATE_IDS})`,
};

type MatchedSystem = Pick<System, 'id' | 'label' | 'brand' | 'model' | 'serial'>;

export interface CustomerListItem extends Customer {
  systemCount: number;
  /** The first system that matches the query, if the customer's own fields do not. */
  matchedSystem: MatchedSystem | null;
}

export interface SystemListItem extends System {
  customerName: string;
}

/** Holds for every customer that matches `query`, by its own fields or through a system. */
async function loadCustomerCondition(session: Session, query: string) {
  const candidates = await loadCandidateCondition(session, query, SEARCH_SCOPE);
  const search = buildSearchCondition(CANDIDATE_SEARCH_TEXT, query);
  return {
    sql: `${candidates.sql} AND ${search.sql}`,
    parameters: [...candidates.parameters, ...search.parameters],
  };
}

/** In name order. An empty `query` lists every customer. */
export async function searchCustomers(
  session: Session,
  query: string,
  { limit, offset }: Page,
): Promise<CustomerListItem[]> {
  const candidateMatch = await loadCustomerCondition(session, query);
  const ownMatch = buildSearchCondition('customers.search_text', query);
  const systemMatch = buildSearchCondition(COMBINED_SEARCH_TEXT, query);
  const matchingSystems = `FROM systems WHERE customer_id = customers.id AND ${systemMatch.sql}`;
  const terms = [...ownMatch.parameters, ...systemMatch.parameters];
  const rows = await session.queryRows<Customer & { systemCount: number; match: string | null }>(
    `SELECT ${CUSTOMER_COLUMNS},
       (SELECT count(*) FROM systems WHERE customer_id = customers.id) AS systemCount,
       CASE WHEN NOT (${ownMatch.sql}) THEN (
         SELECT json_object('id', id, 'label', label, 'brand', brand, 'model', model,
           'serial', serial)
         ${matchingSystems} ORDER BY systems.sort_key, systems.id LIMIT 1
       ) END AS match
     FROM customers
     WHERE ${candidateMatch.sql} AND ((${ownMatch.sql}) OR EXISTS (SELECT 1 ${matchingSystems}))
     ORDER BY customers.sort_key, customers.id LIMIT ? OFFSET ?`,
    [...terms, ...candidateMatch.parameters, ...terms, limit, offset],
  );
  return rows.map(({ match, ...customer }) => ({
    ...customer,
    matchedSystem: match === null ? null : (JSON.parse(match) as MatchedSystem),
  }));
}

/** In the order of customer name, then label. Without `customerId` it searches every customer. */
export async function searchSystems(
  session: Session,
  { query, customerId }: { query: string; customerId?: string },
  { limit, offset }: Page,
): Promise<SystemListItem[]> {
  const customerMatch = customerId
    ? { sql: 'customers.id = ?', parameters: [customerId] }
    : await loadCustomerCondition(session, query);
  const systemMatch = buildSearchCondition(
    customerId ? 'systems.search_text' : COMBINED_SEARCH_TEXT,
    query,
  );
  // CROSS JOIN fixes the loop order, so that the indexes deliver the rows already sorted.
  const rows = await session.queryRows<StoredRow<SystemListItem>>(
    `SELECT ${SYSTEM_COLUMNS}, customers.name AS customerName
     FROM customers CROSS JOIN systems ON systems.customer_id = customers.id
     WHERE ${customerMatch.sql} AND ${systemMatch.sql}
     ORDER BY customers.sort_key, customers.id, systems.sort_key, systems.id LIMIT ? OFFSET ?`,
    [...customerMatch.parameters, ...systemMatch.parameters, limit, offset],
  );
  return rows.map((row) => ({ ...parseSystemRow(row), customerName: row.customerName }));
}
