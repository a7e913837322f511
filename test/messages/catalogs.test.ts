import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { findTranslationFaults } from '../support/findTranslationFaults';

const config = getConfig();

let catalog;
let sourceEntries;

beforeAll(async () => {
  [catalog] = await getCatalogs(config);
  sourceEntries = await catalog.collect();
});

function listMessages(entries) {
  return Object.values(entries)
    .map(({ message, context }) => (context ? `${message} (${context})` : message))
    .sort();
}

describe('source messages', () => {
  it('have no apostrophe that escapes a placeholder', () => {
    expect(listMessages(sourceEntries).filter((message) => /'[{}#]/.test(message))).toEqual([]);
  });
});

describe.each(config.locales)('%s catalog', (language) => {
  it('has the messages that `npm run extract` finds', async () => {
    expect(listMessages(await catalog.read(language))).toEqual(listMessages(sourceEntries));
  });

  it('translates each message with its placeholders and plural forms', async () => {
    const faults = Object.values(await catalog.read(language)).flatMap(({ message, translation }) =>
      findTranslationFaults(language, message, translation),
    );

    expect(faults).toEqual([]);
  });
});
