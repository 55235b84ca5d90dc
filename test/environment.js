const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqliteModulePromise;

async function loadSqliteModule() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  return initializeSqlite();
}

/** Exposes what the Jest sandbox cannot reach: an ES module and the real `process.env`. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    sqliteModulePromise ??= loadSqliteModule();
    this.global.sqlite3 = await sqliteModulePromise;
    this.global.setProcessTimeZone = (timeZone = this.initialTimeZone) => {
      if (timeZone === undefined) delete process.env.TZ;
      else process.env.TZ = timeZone;
    };
  }
};
