import { screen } from '@testing-library/react-native';

import { generatePhoneEntries } from '../../dev/fixture/phoneEntries';
import { GB } from '../../src/utils/units';
import { createMediaPhone } from '../support/compressionQueue';
import { pressButton, pressCheckbox, pressRadio, renderApp, user } from '../support/renderApp';

const FREE_BYTES = 0.07 * 128 * GB;
const TIMEOUT_MS = 180_000;
const SLOW_WAIT = { timeout: TIMEOUT_MS / 2, interval: 500 };

describe('Whole library in ten taps', () => {
  it(
    'compresses and replaces every video that Free up space offers on the fixture phone',
    async () => {
      const services = createMediaPhone(generatePhoneEntries(false), { freeBytes: FREE_BYTES });
      const { fileSystem } = await renderApp(services);
      const press = jest.spyOn(user, 'press');

      await pressButton(/^Free up space/);
      await screen.findByText('Videos to compress', {}, SLOW_WAIT);
      await pressButton(/^Videos to compress/);
      await pressCheckbox('Select all');
      // Of its 129 large videos, 6 are under Duplicates and 7 are old screen recordings.
      await pressButton('Compress 116 videos');
      await pressButton(/^Start/);
      await screen.findByText('116 of 116 compressed', {}, SLOW_WAIT);
      await pressRadio(/^Replace originals/);
      await pressButton(/^Replace 116 originals/);
      await pressButton('Delete now');
      await screen.findByText('116 originals replaced', {}, SLOW_WAIT);
      await pressButton('Done');

      const tapCount = press.mock.calls.length + fileSystem.mediaStore.consentRequests.length;
      expect(tapCount).toBeLessThanOrEqual(10);
      expect((await fileSystem.getDiskSpace()).freeBytes - FREE_BYTES).toBeGreaterThan(29 * GB);
    },
    TIMEOUT_MS,
  );
});
