const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt-BR', 'ja', 'zh-Hans'],
  catalogs: [
    {
      path: '<rootDir>/src/text/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.d.ts'],
    },
  ],
  // The default would leave the samples' texts in whatever order their files were found.
  orderBy: 'messageId',
  // Without them, moving code leaves the catalog as it is.
  format: formatter({ origins: false }),
};
