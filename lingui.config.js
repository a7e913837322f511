const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: Object.keys(require('./src/domain/locale/languageNames.json')),
  catalogs: [
    {
      path: '<rootDir>/src/i18n/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  format: formatter({ lineNumbers: false }),
};
