import {z} from 'zod';

/** Crockford's Base32, which omits the letters that resemble digits. 20 characters hold 100 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 20;

/** Ignores case, spaces, dashes and invisible characters, and reads O as 0, and I and L as 1. */
function normalizeRecoveryCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Parses a code as a user types it. The form and the server share it. */
export const recoveryCodeSchema = z
  .string()
  .max(200)
  .overwrite(normalizeRecoveryCode)
  .regex(new RegExp(`^[0-9A-Z]{${RECOVERY_CODE_LENGTH}}$`), `must have ${RECOVERY_CODE_LENGTH} letters and digits`);

/** The response of `POST /credits/recovery-code`. */
export const recoveryCodeResponseSchema = z.object({recoveryCode: recoveryCodeSchema});

/** Encodes the low five bits of each of the first `RECOVERY_CODE_LENGTH` bytes. */
export function encodeRecoveryCode(bytes: Uint8Array): string {
  return Array.from(bytes.subarray(0, RECOVERY_CODE_LENGTH), byte => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Separates groups of four characters with dashes. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
