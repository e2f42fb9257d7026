const { TestEnvironment } = require('jest-environment-node');

// Not UTC, so that code which confuses local time with UTC fails.
const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

/** Tests receive a copy of `process.env`, so only the environment can change the real time zone of the process. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
