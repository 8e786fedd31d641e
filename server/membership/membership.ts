import {ApiError} from '@veduta/domain/apiError';
import type {DeviceCredentials} from '@veduta/domain/device';
import type {ServerContext} from '@veduta/server/context';
import {activateRecoveryCode, deriveRecoveryCode, revokeRecoveryCode, revokeWalletCodes} from '@veduta/server/credits/recoveryCodes';
import {type LockedWallet, lockWallet} from '@veduta/server/credits/wallet';
import {runTransaction} from '@veduta/server/database/database';
import {detachDevice, getDevice, getWalletId, listOtherDevices, rotateCodeSalts} from '@veduta/server/devices/deviceStore';
import {lockPurchases} from '@veduta/server/purchases/purchaseStore';

/** A `device` code is revoked when its device leaves the wallet. A `spare` code stays valid, and the device can no longer derive it. */
export type RecoveryCodeKind = 'device' | 'spare';

export async function issueRecoveryCode({id: walletId, transaction}: LockedWallet, device: DeviceCredentials, kind: RecoveryCodeKind): Promise<string> {
  const {codeSalt, spareCodeSalt} = await getDevice(transaction, device.id);
  const code = deriveRecoveryCode(device.token, kind === 'device' ? codeSalt : spareCodeSalt);
  await activateRecoveryCode(transaction, walletId, code);
  return code;
}

/** These transactions are serialized, so that a device cannot act on a wallet from which it has just been signed out. */
function runMembershipTransaction<Result>({database, clock}: ServerContext, deviceId: string, runQueries: (wallet: LockedWallet) => Promise<Result>): Promise<Result> {
  return runTransaction(database, async transaction => {
    await lockPurchases(transaction);
    return runQueries(await lockWallet(transaction, await getWalletId(transaction, deviceId), clock.now()));
  });
}

/** Moves `device` to an empty wallet and revokes its recovery code. Repeating it changes nothing. */
export function leaveWallet(context: ServerContext, device: DeviceCredentials): Promise<void> {
  return runMembershipTransaction(context, device.id, async wallet => {
    const {transaction, now} = wallet;
    const {codeSalt, leftAt} = await getDevice(transaction, device.id);
    const otherDevices = await listOtherDevices(transaction, device.id);
    if (otherDevices.length > 0) {
      await revokeRecoveryCode(transaction, deriveRecoveryCode(device.token, codeSalt));
      await detachDevice(transaction, device.id, {leftAt: now});
    } else if (leftAt === null) {
      throw new ApiError('last_device', 'The only device of a wallet cannot leave it. POST /purge deletes its scenes.');
    }
  });
}

/** Revokes every recovery code of the wallet, moves each of its other devices to an empty wallet, and returns the new code of `device`. */
export function replaceRecoveryCode(context: ServerContext, device: DeviceCredentials): Promise<string> {
  return runMembershipTransaction(context, device.id, async wallet => {
    const {transaction, now} = wallet;
    await revokeWalletCodes(transaction, wallet.id);
    for (const otherDevice of await listOtherDevices(transaction, device.id)) {
      await detachDevice(transaction, otherDevice.id, {signedOutAt: now});
    }
    await rotateCodeSalts(transaction, device.id);
    return issueRecoveryCode(wallet, device, 'device');
  });
}
