const { formatter } = require('@lingui/format-po');

/** Gives Jest the module that Lingui's Metro transformer makes of a catalog, but uncompiled. */
module.exports = {
  process(sourceText) {
    const entries = Object.entries(formatter().parse(sourceText, {}));
    const messages = Object.fromEntries(entries.map(([id, { translation }]) => [id, translation]));
    return { code: `exports.messages = ${JSON.stringify(messages)};` };
  },
};
