import {hash, randomBytes, randomUUID} from 'node:crypto';

import {and, desc, eq, inArray, ne, sql} from 'drizzle-orm';

import type {DeviceCredentials, PushRegistration} from '@veduta/domain/device';
import {wallets} from '@veduta/server/credits/tables';
import {type Database, isDatabaseError, type Queryable, runTransaction} from '@veduta/server/database/database';
import {type DeviceRow, devices} from '@veduta/server/devices/tables';

const TOKEN_BYTE_COUNT = 32;

/** A token has 256 random bits, so a fast, unsalted hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

async function createWallet(database: Queryable): Promise<string> {
  const [wallet] = await database.insert(wallets).values({}).returning({id: wallets.id});
  return wallet.id;
}

/** Creates a device with an empty wallet of its own. Only the hash of the returned token is stored. */
export async function createDevice(database: Database, token = generateToken()): Promise<DeviceCredentials> {
  return runTransaction(database, async transaction => {
    const [device] = await transaction
      .insert(devices)
      .values({walletId: await createWallet(transaction), tokenHash: hashToken(token)})
      .returning({id: devices.id});
    return {id: device.id, token};
  });
}

async function findDeviceId(database: Queryable, tokenHash: string): Promise<string | undefined> {
  const matches = await database.select({id: devices.id}).from(devices).where(eq(devices.tokenHash, tokenHash));
  return matches.at(0)?.id;
}

export async function findOrCreateDevice(database: Database, token: string): Promise<DeviceCredentials> {
  const id = await findDeviceId(database, hashToken(token));
  try {
    return id === undefined ? await createDevice(database, token) : {id, token};
  } catch (error) {
    // A concurrent request has registered the token.
    if (isDatabaseError(error, 'uniqueViolation')) {
      return findOrCreateDevice(database, token);
    }
    throw error;
  }
}

/** Returns the id of the device that has `tokenHash`, if there is one. */
export async function recordDeviceUse(database: Queryable, tokenHash: string, now: Date): Promise<string | undefined> {
  const matches = await database.update(devices).set({lastUsedAt: now}).where(eq(devices.tokenHash, tokenHash)).returning({id: devices.id});
  return matches.at(0)?.id;
}

export async function getDevice(database: Queryable, deviceId: string): Promise<DeviceRow> {
  const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
  return device;
}

/** Never cache the result: a restore through any API process moves the device to another wallet. */
export async function getWalletId(database: Queryable, deviceId: string): Promise<string> {
  const [device] = await database.select({walletId: devices.walletId}).from(devices).where(eq(devices.id, deviceId));
  return device.walletId;
}

export async function savePushRegistration(database: Queryable, deviceId: string, {language, pushToken = null}: PushRegistration): Promise<void> {
  await database.update(devices).set({language, pushToken}).where(eq(devices.id, deviceId));
}

/** Lists the other devices of the device's wallet, most recently used first. */
export async function listOtherDevices(database: Queryable, deviceId: string): Promise<DeviceRow[]> {
  return database
    .select()
    .from(devices)
    .where(and(eq(devices.walletId, await getWalletId(database, deviceId)), ne(devices.id, deviceId)))
    .orderBy(desc(sql`coalesce(${devices.lastUsedAt}, ${devices.createdAt})`));
}

/** Clears the push registrations of the wallet's devices, and marks the purge in their change feeds. */
export async function markDevicesPurged(database: Queryable, walletId: string, orderedAt: Date): Promise<void> {
  const purgedBefore = sql`greatest(${devices.purgedBefore}, ${orderedAt.toISOString()})`;
  await database.update(devices).set({language: null, pushToken: null, purgedBefore}).where(eq(devices.walletId, walletId));
}

export async function rotateCodeSalts(database: Queryable, deviceId: string): Promise<void> {
  await database.update(devices).set({codeSalt: randomUUID(), spareCodeSalt: randomUUID()}).where(eq(devices.id, deviceId));
}

/** Moves the device to an empty wallet of its own, where it gets new recovery codes. Its token stays valid. */
export async function detachDevice(database: Queryable, deviceId: string, departure: {leftAt: Date} | {signedOutAt: Date}): Promise<void> {
  await database
    .update(devices)
    .set({...departure, walletId: await createWallet(database), language: null, pushToken: null})
    .where(eq(devices.id, deviceId));
  await rotateCodeSalts(database, deviceId);
}

/** Moves devices for a restore. `database` must be a transaction that holds both wallets' locks. */
export async function moveDevices(database: Queryable, sourceWalletId: string, targetWalletId: string): Promise<void> {
  await database
    .update(devices)
    .set({walletId: targetWalletId, leftAt: null, signedOutAt: null})
    .where(inArray(devices.walletId, [sourceWalletId, targetWalletId]));
}
