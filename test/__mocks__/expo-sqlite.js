// The real package loads its native module when it is imported.
const { createFakeDatabase } = require('../fakes/fakeDatabase');

module.exports = {
  openDatabaseAsync: async () => ({ getAllAsync: createFakeDatabase().executeSql }),
};
