const { TestEnvironment } = require("jest-environment-node");

/** A test sees only a copy of `process.env`, so changing the time zone has to be done from out here. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    process.env.TZ = "UTC";
  }

  handleTestEvent({ name }) {
    if (name === "test_done") process.env.TZ = "UTC";
  }
};
