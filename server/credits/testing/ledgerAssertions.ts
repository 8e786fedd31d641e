import {sql} from 'drizzle-orm';
import {expect} from 'vitest';

import type {Database} from '@veduta/server/database/database';

/** Asserts that each bucket equals the sum of its entries and is not negative, and that no hold has ended twice. */
export async function expectConsistentLedger(database: Database, walletId?: string) {
  const {rows} = await database.execute(sql`
    with selected_wallets as (select * from wallets where ${walletId ? sql`id = ${walletId}` : sql`true`}),
    entries as (
      select wallet_id, event_id, hold_status, bucket, reason, delta
      from selected_wallets
      join ledger_events on wallet_id = selected_wallets.id
      join ledger_entries on event_id = ledger_events.id
    )
    select 'balance of wallet ' || id as violation
    from selected_wallets, lateral (values ('subscription', subscription_credits), ('pack', pack_credits)) as buckets (name, credits)
    where credits < 0 or credits <> (select coalesce(sum(delta), 0) from entries where wallet_id = id and bucket = name)
    union all
    select 'hold of event ' || event_id
    from entries
    where hold_status is not null
    group by event_id, hold_status, bucket
    having count(*) <> case hold_status when 'open' then 1 else 2 end
  `);
  expect(rows).toEqual([]);
}
