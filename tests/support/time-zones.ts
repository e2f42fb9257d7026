declare const setProcessTimeZone: (timeZone: string) => void;

const TIME_ZONES = ['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Europe/Berlin', 'Australia/Lord_Howe'];

/** Sets the real time zone of the process until the end of the current test. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

/** Runs the tests of `defineTests` once per time zone. Construct local dates inside the tests, not in their tables. */
export function describeInTimeZones(name: string, defineTests: () => void) {
  describe.each(TIME_ZONES)(`${name} in %s`, (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
