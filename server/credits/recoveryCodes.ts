import {createHmac, hash} from 'node:crypto';

import {eq, sql} from 'drizzle-orm';

import {encodeRecoveryCode} from '@veduta/domain/recoveryCode';
import {recoveryCodes, wallets} from '@veduta/server/credits/tables';
import type {Queryable} from '@veduta/server/database/database';

const hashCode = (code: string) => hash('sha256', code);

/** Derives the code from the device's token, so that it can be shown again although only its hash is stored. */
export function deriveRecoveryCode(deviceToken: string, salt: string): string {
  return encodeRecoveryCode(createHmac('sha256', deviceToken).update(`recovery code${salt}`).digest());
}

export async function activateRecoveryCode(database: Queryable, walletId: string, code: string): Promise<void> {
  await database
    .insert(recoveryCodes)
    .values({codeHash: hashCode(code), walletId})
    .onConflictDoNothing();
}

export async function revokeRecoveryCode(database: Queryable, code: string): Promise<void> {
  await database.delete(recoveryCodes).where(eq(recoveryCodes.codeHash, hashCode(code)));
}

/** Revokes the codes of the wallet and of every wallet that was merged into it. */
export async function revokeWalletCodes(database: Queryable, walletId: string): Promise<void> {
  await database.execute(sql`
    with recursive aliases as (
      select ${walletId}::uuid as id
      union
      select wallets.id from ${wallets} join aliases on wallets.merged_into_id = aliases.id
    )
    delete from ${recoveryCodes} where wallet_id in (select id from aliases)
  `);
}

export async function findWalletIdByRecoveryCode(database: Queryable, code: string): Promise<string | undefined> {
  const rows = await database
    .select()
    .from(recoveryCodes)
    .where(eq(recoveryCodes.codeHash, hashCode(code)));
  return rows.at(0)?.walletId;
}
