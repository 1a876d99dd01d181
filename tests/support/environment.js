const PhoneEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** A test sees only a copy of `process.env`, so the zone has to be changed from out here. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
    this.global.setTimeZone("America/Sao_Paulo");
  }
};
