import type {ServerContext} from '@veduta/server/context';
import {type LockedWallet, runWalletTransaction} from '@veduta/server/credits/wallet';
import {getWalletId} from '@veduta/server/devices/deviceStore';

/** Runs `runQueries` under the lock of the device's wallet. A device that was signed out while it waited for the lock gets its new wallet. */
export async function runDeviceTransaction<Result>(context: ServerContext, deviceId: string, runQueries: (wallet: LockedWallet) => Promise<Result>): Promise<Result> {
  const outcome = await runWalletTransaction(context, await getWalletId(context.database, deviceId), async wallet => {
    const isMember = (await getWalletId(wallet.transaction, deviceId)) === wallet.id;
    return isMember ? {result: await runQueries(wallet)} : null;
  });
  return outcome ? outcome.result : runDeviceTransaction(context, deviceId, runQueries);
}
