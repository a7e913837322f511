// jest-expo has no mock of the light sensor, which this library loads when it is imported.
module.exports = {};
