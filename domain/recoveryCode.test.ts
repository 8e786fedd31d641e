import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {encodeRecoveryCode, formatRecoveryCode, recoveryCodeSchema} from '@veduta/domain/recoveryCode';

describe('recoveryCodeSchema', () => {
  it.each([
    ['as displayed', 'AB01-CD23-EF45-GH67-JK89'],
    ['in lower case with spaces', ' ab01 cd23 ef45 gh67 jk89\n'],
    ['with typographic dashes and a zero-width space', 'AB01\u2013CD23\u2014EF45\u2212GH67\u200bJK89'],
    ['with letters in place of 0 and 1', 'ABol-CD23-EF45-GH67-JK89'],
    ['in full-width characters', 'ＡＢ０１CD23EF45GH67JK89'],
  ])('reads a code typed %s', (_description, input) => {
    expect(recoveryCodeSchema.parse(input)).toBe('AB01CD23EF45GH67JK89');
  });

  it.each(['', 'AB01-CD23', 'AB01-CD23-EF45-GH67-JK89-X', 'AB01-CD23-EF45-GH67-JK8?'])('refuses "%s"', input => {
    expect(recoveryCodeSchema.safeParse(input).success).toBe(false);
  });

  it('reads back every code that can be displayed', () => {
    const codeArbitrary = fc.uint8Array({minLength: 32, maxLength: 32}).map(encodeRecoveryCode);
    fc.assert(fc.property(codeArbitrary, code => recoveryCodeSchema.parse(formatRecoveryCode(code)) === code));
  });
});
