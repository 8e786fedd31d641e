import {simulateRefreshes} from '@veduta/app/runtime/testing/simulateRefreshes';

const BACKGROUND_INTERVAL_MINUTES = 60;
/** The same simulation on the code of release 1.0, which refreshed every city at each opening, and the widget city every two hours. */
const RELEASE_1_CALLS = {foreground: 7.8375, background: 7.975, alertCheck: 15.025};

describe('the daily calls of a simulated user', () => {
  let calls;

  beforeAll(async () => {
    calls = await simulateRefreshes(BACKGROUND_INTERVAL_MINUTES);
  });

  test('are at most half those of release 1.0, apart from alert checks', () => {
    expect(calls.foreground + calls.background).toBeLessThanOrEqual((RELEASE_1_CALLS.foreground + RELEASE_1_CALLS.background) / 2);
  });

  test('include as many alert checks as in release 1.0', () => {
    expect(calls.alertCheck).toBe(RELEASE_1_CALLS.alertCheck);
  });

  test('match the capacity in docs/operating.md', () => {
    expect(calls).toMatchObject({foreground: expect.closeTo(4.45), background: expect.closeTo(2.91)});
  });
});
