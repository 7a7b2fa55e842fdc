const { TestEnvironment } = require('jest-environment-node');

// Tests see a copy of process.env, so only the environment can change the real time zone.
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = 'UTC';
  }
};
