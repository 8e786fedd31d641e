/** A clock that moves only when a test moves it. */
export function createTestClock(startTime = '2027-04-14T10:00:00Z') {
  let timeMs = Date.parse(startTime);
  return {
    now: () => new Date(timeMs),
    setTime(time: Date | string) {
      timeMs = new Date(time).getTime();
    },
    advanceSeconds(seconds: number) {
      timeMs += seconds * 1000;
    },
  };
}
