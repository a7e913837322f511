import { act, renderHook } from '@testing-library/react-native';

import { POLL_INTERVAL_MS, useDeviceReadings } from './useDeviceReadings';
import { createFakeDeviceInfo } from '../../../test/fakes/fakeDeviceInfo';
import { createFakeLifecycle } from '../../../test/fakes/fakeLifecycle';
import { ServicesProvider } from '../../context/ServicesContext';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

async function advanceToNextPoll() {
  await act(async () => jest.advanceTimersByTime(POLL_INTERVAL_MS));
}

async function renderDeviceReadings() {
  const services = { deviceInfo: createFakeDeviceInfo(), lifecycle: createFakeLifecycle() };
  const hook = renderHook(useDeviceReadings, {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await advanceToNextPoll();
  return { ...services, ...hook };
}

describe('useDeviceReadings', () => {
  it('refreshes the battery and memory while the screen is visible', async () => {
    const { deviceInfo, result } = await renderDeviceReadings();

    deviceInfo.battery.level = 0.5;
    deviceInfo.memory.availableBytes = 2000;
    await advanceToNextPoll();

    expect(result.current).toMatchObject({
      battery: { level: 0.5 },
      memory: { availableBytes: 2000 },
    });
  });

  it('stops polling in the background', async () => {
    const { deviceInfo, lifecycle } = await renderDeviceReadings();
    jest.spyOn(deviceInfo, 'getBatteryStatus');

    act(() => lifecycle.setForeground(false));
    await advanceToNextPoll();

    expect(deviceInfo.getBatteryStatus).not.toHaveBeenCalled();
  });

  it('stops polling on unmount', async () => {
    const { deviceInfo, unmount } = await renderDeviceReadings();
    jest.spyOn(deviceInfo, 'getBatteryStatus');

    unmount();
    await advanceToNextPoll();

    expect(deviceInfo.getBatteryStatus).not.toHaveBeenCalled();
  });
});
