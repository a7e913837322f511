// jest-expo has no mock of this library's native module.
module.exports = { ActivityAction: {} };
