import type { Queryable } from '../database/pool.ts';

export const MAX_PAGE_CHANGES = 200;
const MAX_PAGE_RECORD_BYTES = 1_000_000;

type ChangeRow = {
  changeNumber: string;
  isFleet: boolean;
  id: string;
  updatedAt: Date | null;
  recordJson: string | null;
  isInPage: boolean;
};

// One statement reads both tables in one snapshot. Two would skip a change that commits between
// them. It returns one row more than a page, and reads no record that is past the page's bounds.
const SELECT_CHANGES = `
  SELECT change_number AS "changeNumber", is_fleet AS "isFleet", id, updated_at AS "updatedAt",
    CASE WHEN is_in_page THEN record::text END AS "recordJson", is_in_page AS "isInPage"
  FROM (
    SELECT *, count(*) OVER preceding_rows = 1 OR (
      count(*) OVER preceding_rows <= ${MAX_PAGE_CHANGES}
      AND sum(byte_count) OVER preceding_rows <= ${MAX_PAGE_RECORD_BYTES}
    ) AS is_in_page
    FROM (
      (SELECT change_number, false AS is_fleet, id::text, NULL AS updated_at, record, byte_count
       FROM shipments WHERE account_id = $1 AND change_number > $2
       ORDER BY change_number LIMIT ${MAX_PAGE_CHANGES + 1})
      UNION ALL
      (SELECT change_number, kind = 'fleet', id, updated_at, record, byte_count
       FROM editable_records WHERE account_id = $1 AND change_number > $2
       ORDER BY change_number LIMIT ${MAX_PAGE_CHANGES + 1})
    ) AS changes
    WINDOW preceding_rows AS (ORDER BY change_number ROWS UNBOUNDED PRECEDING)
  ) AS bounded_changes
  ORDER BY change_number LIMIT ${MAX_PAGE_CHANGES + 1}`;

function serializeChange({ isFleet, id, updatedAt, recordJson }: ChangeRow): string {
  if (recordJson === null) {
    const type = isFleet ? 'fleetRecordDeleted' : 'shipmentDeleted';
    return JSON.stringify({ type, id, updatedAt });
  }
  return isFleet
    ? `{"type":"fleetRecord","record":${recordJson}}`
    : `{"type":"shipment","shipment":${recordJson}}`;
}

/** Returns the page after `cursor` as JSON text, which holds the stored records unparsed. */
export async function readChangesJson(
  database: Queryable,
  accountId: string,
  cursor: string,
): Promise<string> {
  const { rows } = await database.query<ChangeRow>({
    name: 'select-changes',
    text: SELECT_CHANGES,
    values: [accountId, cursor],
  });
  // Read after the changes, so that it counts every shipment in the page.
  const { rows: accounts } = await database.query<{ freeUsed: number }>({
    name: 'select-free-used',
    text: 'SELECT free_used AS "freeUsed" FROM accounts WHERE id = $1',
    values: [accountId],
  });
  const pageRows = rows.filter((row) => row.isInPage);
  const changesJson = pageRows.map(serializeChange).join(',');
  const nextCursor = pageRows.at(-1)?.changeNumber ?? cursor;
  const hasMore = pageRows.length < rows.length;
  const freeUsed = accounts[0]?.freeUsed ?? 0;
  return `{"changes":[${changesJson}],"cursor":"${nextCursor}","hasMore":${hasMore},"freeUsed":${freeUsed}}`;
}
