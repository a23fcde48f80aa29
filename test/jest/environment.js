const { TestEnvironment } = require('jest-environment-node');

/** Exposes the real `process.env.TZ`. A test only sees a copy of `process.env`, which Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
