import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/phoneTests';
import { openTool, pressButton, pressRadio, renderApp } from '../support/renderApp';

jest.useFakeTimers();

describe('Speaker countdown', () => {
  it('stops the sound and resets the countdown in the background', async () => {
    const { lifecycle, speaker } = await renderApp();
    await openTool('Speaker');
    await pressRadio('30 s');
    await pressButton('Start');
    await advanceTime(5000);
    expect(screen.getByLabelText('25 s left')).toBeOnTheScreen();

    await act(async () => lifecycle.setForeground(false));

    expect(speaker.isPlaying).toBe(false);
    expect(screen.getByLabelText('30 s ready')).toBeOnTheScreen();
  });
});
