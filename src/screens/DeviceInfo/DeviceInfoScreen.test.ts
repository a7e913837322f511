import { screen } from '@testing-library/react-native';

import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';
import { GB } from '../../utils/units';

const EXPECTED_TEXT = `Device
Model: N7 Pro
Manufacturer: Norvik
Board: fjord

System
Android version: 15
Security patch: 5 Nov 2026
Build: NV3A.261105.007

Display
Resolution: 1080 × 2400 px
Density: 420 dpi
Refresh rate: 120 Hz

Memory
Total RAM: 8\u00A0GB
Available RAM: 3.1\u00A0GB

Storage
Total: 64\u00A0GB
Used: 54\u00A0GB
Free: 10\u00A0GB

Battery
Level: 76%
Health: Good
Charge cycles: 412
Temperature: 29.5 °C
Charging: No

CPU
Cores: 8
ABI: arm64-v8a, armeabi-v7a

Sensors
Sensors found: 4
MX42 Accelerometer: Motrix
MX42 Gyroscope: Motrix
LP30 Ambient Light: Lumetra
LP30 Proximity (wake-up): Lumetra`;

async function openDeviceInfo() {
  await openTool('Device info');
  await screen.findByRole('heading', { name: 'Battery' });
}

describe('DeviceInfoScreen', () => {
  it('copies all eight sections as text, and confirms it', async () => {
    const { fileSystem, sharing } = await renderApp();
    jest
      .spyOn(fileSystem, 'getDiskSpace')
      .mockResolvedValue({ totalBytes: 64 * GB, freeBytes: 10 * GB });
    jest.spyOn(sharing, 'copyText');
    await openDeviceInfo();

    await pressButton(/^Copy/);

    expect(await screen.findByText('Device info copied.')).toBeOnTheScreen();
    expect(sharing.copyText).toHaveBeenCalledWith(EXPECTED_TEXT);
  });

  it('shows a message when the copy fails', async () => {
    const { sharing } = await renderApp();
    jest.spyOn(sharing, 'copyText').mockRejectedValue(new Error('No clipboard'));
    await openDeviceInfo();

    await pressButton(/^Copy/);

    expect(await screen.findByText("Couldn't copy. Try again.")).toBeOnTheScreen();
  });

  it('shows "—" for an unavailable field and for no other', async () => {
    const { deviceInfo } = await renderApp();
    deviceInfo.details.refreshRateHz = null;

    await openDeviceInfo();

    expect(screen.getByLabelText('Refresh rate: unavailable')).toHaveTextContent(/—$/);
    expect(screen.getAllByText('—')).toHaveLength(1);
  });

  it('shows a value of zero', async () => {
    const { deviceInfo } = await renderApp();
    deviceInfo.battery.temperatureCelsius = 0;

    await openDeviceInfo();

    expect(screen.getByLabelText('Temperature: 0.0 °C')).toBeOnTheScreen();
  });
});
