const { formatter } = require('@lingui/format-po');

// The samples' texts are their own ids, which Lingui leaves in the order that it found their files.
const sortKey = ({ messageId, entry }) => `${entry.message ?? messageId}\t${messageId}`;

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
  orderBy: (a, b) => sortKey(a).localeCompare(sortKey(b), 'en'),
  // Without them, moving code leaves the catalog as it is.
  format: formatter({ origins: false }),
};
