// The real module creates its native object when it is imported.
module.exports = {};
