import {createHmac, hash} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {encodeRecoveryCode} from '@veduta/domain/recoveryCode';
import {recoveryCodes} from '@veduta/server/credits/tables';
import type {Queryable} from '@veduta/server/database/database';

/** Derives the code from the device's token, so that it can be shown again although only its hash is stored. */
export async function issueRecoveryCode(database: Queryable, walletId: string, deviceToken: string): Promise<string> {
  const code = encodeRecoveryCode(createHmac('sha256', deviceToken).update('recovery code').digest());
  await database
    .insert(recoveryCodes)
    .values({codeHash: hash('sha256', code), walletId})
    .onConflictDoNothing();
  return code;
}

export async function findWalletIdByRecoveryCode(database: Queryable, code: string): Promise<string | undefined> {
  const rows = await database
    .select()
    .from(recoveryCodes)
    .where(eq(recoveryCodes.codeHash, hash('sha256', code)));
  return rows.at(0)?.walletId;
}
