// The real module patches native prototypes when it is imported.
module.exports = {};
