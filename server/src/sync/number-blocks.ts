import { queryRow } from '../database/pool.ts';
import type { AccountTransaction } from './account-lock.ts';

const BLOCK_SIZE = 50;

type NumberBlock = { year: number; firstNumber: number; lastNumber: number };

/** Returns the block that this request reserved before, or else reserves the year's next one. */
export function reserveNumberBlock(
  { client, accountId }: AccountTransaction,
  { deviceId, year, blockIndex }: { deviceId: string; year: number; blockIndex: number },
): Promise<NumberBlock> {
  // DO UPDATE changes nothing. Unlike DO NOTHING, it returns the existing row.
  return queryRow<NumberBlock>(
    client,
    `INSERT INTO number_blocks (account_id, year, device_id, block_index, first_number, last_number)
     SELECT $1, $2, $3, $4, coalesce(max(last_number), 0) + 1, coalesce(max(last_number), 0) + $5
     FROM number_blocks WHERE account_id = $1 AND year = $2
     ON CONFLICT (account_id, year, device_id, block_index) DO UPDATE SET year = excluded.year
     RETURNING year, first_number AS "firstNumber", last_number AS "lastNumber"`,
    [accountId, year, deviceId, blockIndex, BLOCK_SIZE],
  );
}
