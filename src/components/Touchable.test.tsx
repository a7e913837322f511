import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { Touchable } from './Touchable';
import { DoubleTapGuardProvider } from '../context/DoubleTapGuardContext';
import { lightTheme } from '../theme/themes';

jest.useFakeTimers();

/** Renders two controls, and returns the press handler of the second. */
function renderControls(firstRole = 'button', secondRole = 'button') {
  const onSecondPress = jest.fn();
  render(
    <ThemeProvider theme={lightTheme}>
      <DoubleTapGuardProvider>
        <Touchable role={firstRole} aria-label="first" onPress={jest.fn()} />
        <Touchable role={secondRole} aria-label="second" onPress={onSecondPress} />
      </DoubleTapGuardProvider>
    </ThemeProvider>,
  );
  return onSecondPress;
}

/** `userEvent` presses every control at 0,0 for 130 ms. */
async function tapAtOnePosition(labels, intervalMs) {
  for (const label of labels) {
    await userEvent.press(screen.getByLabelText(label));
    jest.advanceTimersByTime(intervalMs);
  }
}

function firePress(label, nativeEvent) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

describe('Touchable', () => {
  it.each([120, 250])('ignores a tap %i ms after another at its position', async (intervalMs) => {
    const onSecondPress = renderControls();

    await tapAtOnePosition(['first', 'second'], intervalMs);

    expect(onSecondPress).not.toHaveBeenCalled();
  });

  it('ignores the third tap of a triple tap', async () => {
    const onSecondPress = renderControls();

    await tapAtOnePosition(['first', 'second', 'second'], 250);

    expect(onSecondPress).not.toHaveBeenCalled();
  });

  it('accepts a tap at the same position after a pause', async () => {
    const onSecondPress = renderControls();

    await tapAtOnePosition(['first', 'second'], 350);

    expect(onSecondPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a quick tap on the neighboring control', () => {
    const onSecondPress = renderControls();

    firePress('first', { pageX: 0, pageY: 0, timestamp: 0 });
    firePress('second', { pageX: 0, pageY: 48, timestamp: 150 });

    expect(onSecondPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a second tap that a slow render delivers late', () => {
    const onSecondPress = renderControls();

    firePress('first', { pageX: 0, pageY: 0, timestamp: 0 });
    jest.advanceTimersByTime(2000);
    firePress('second', { pageX: 5, pageY: 5, timestamp: 200 });

    expect(onSecondPress).not.toHaveBeenCalled();
  });

  it('accepts quick taps on checkboxes, however close', async () => {
    const onSecondPress = renderControls('checkbox', 'checkbox');

    await tapAtOnePosition(['first', 'second'], 120);

    expect(onSecondPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a second tap on a checkbox that replaced a button', async () => {
    const onSecondPress = renderControls('button', 'checkbox');

    await tapAtOnePosition(['first', 'second'], 120);

    expect(onSecondPress).not.toHaveBeenCalled();
  });

  it('accepts a TalkBack click right after a tap', async () => {
    const onSecondPress = renderControls();
    await tapAtOnePosition(['first'], 0);

    fireEvent(screen.getByLabelText('second'), 'click', { nativeEvent: {} });

    expect(onSecondPress).toHaveBeenCalledTimes(1);
  });
});
