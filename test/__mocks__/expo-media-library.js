// The real module extends native classes when it is imported.
module.exports = {};
