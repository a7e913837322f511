import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ComponentType } from 'react';

import { AccelerometerTest } from './hardwareTests/AccelerometerTest';
import { BatteryTest } from './hardwareTests/BatteryTest';
import { BluetoothTest } from './hardwareTests/BluetoothTest';
import { ButtonsTest } from './hardwareTests/ButtonsTest';
import { BackCameraTest, FlashlightTest, FrontCameraTest } from './hardwareTests/CameraTests';
import { ChargingTest } from './hardwareTests/ChargingTest';
import { DisplayTest } from './hardwareTests/DisplayTest';
import { EarpieceTest } from './hardwareTests/EarpieceTest';
import { GpsTest } from './hardwareTests/GpsTest';
import { MicrophoneTest } from './hardwareTests/MicrophoneTest';
import { MultiTouchTest } from './hardwareTests/MultiTouchTest';
import { ProximityTest } from './hardwareTests/ProximityTest';
import { SpeakerTest } from './hardwareTests/SpeakerTest';
import { VibrationTest } from './hardwareTests/VibrationTest';
import { WifiTest } from './hardwareTests/WifiTest';
import type { TestProps } from './testProcedure';
import type { IconName } from '../../components/Icon';
import type { TestId } from '../../domain/phoneTests/testCatalog';
import type { HardwareFeature, HardwarePermission } from '../../ports/hardware';
import type { AccentName } from '../../theme/themes';

interface TestDefinition {
  /** Exercises the hardware from the moment it mounts, and releases it when it unmounts. */
  Component: ComponentType<TestProps>;
  icon: IconName;
  accent: AccentName;
  summary: MessageDescriptor;
  instructions: MessageDescriptor;
  /** The test is loud or needs preparation, so it waits for Start in "Run all" too. */
  needsManualStart?: boolean;
  /** Omitted for hardware that every phone has. */
  feature?: HardwareFeature;
  permission?: HardwarePermission;
}

export const TEST_DEFINITIONS: Record<TestId, TestDefinition> = {
  display: {
    Component: DisplayTest,
    icon: 'palette-outline',
    accent: 'purple',
    summary: msg`Look for dead pixels`,
    instructions: msg`Wipe the screen. Five colors will fill it in turn: look for dots, lines and patches. Touch and hold to look longer.`,
    needsManualStart: true,
  },
  multiTouch: {
    Component: MultiTouchTest,
    icon: 'gesture-two-double-tap',
    accent: 'purple',
    summary: msg`Use several fingers`,
    instructions: msg`Swipe over the whole screen with several fingers. Every square should disappear, and a circle should follow each finger.`,
    feature: 'multiTouch',
  },
  speaker: {
    Component: SpeakerTest,
    icon: 'volume-high',
    accent: 'pink',
    summary: msg`Listen for three notes`,
    instructions: msg`Three rising notes play through the speaker. They should be clear, without crackling.`,
    needsManualStart: true,
    feature: 'speaker',
  },
  earpiece: {
    Component: EarpieceTest,
    icon: 'phone-in-talk-outline',
    accent: 'pink',
    summary: msg`Listen as on a call`,
    instructions: msg`Hold the phone to your ear. Three rising notes play twice at your call volume.`,
    needsManualStart: true,
    feature: 'earpiece',
  },
  microphone: {
    Component: MicrophoneTest,
    icon: 'microphone-outline',
    accent: 'pink',
    summary: msg`Record and play back`,
    instructions: msg`Speak for four seconds, then listen to yourself. The recording is deleted right after it plays.`,
    feature: 'microphone',
    permission: 'microphone',
  },
  vibration: {
    Component: VibrationTest,
    icon: 'vibrate',
    accent: 'orange',
    summary: msg`Feel three pulses`,
    instructions: msg`Hold the phone in your hand. It should vibrate three times.`,
    feature: 'vibrator',
  },
  flashlight: {
    Component: FlashlightTest,
    icon: 'flashlight',
    accent: 'amber',
    summary: msg`Check the light`,
    instructions: msg`The light on the back should turn on. It is part of the camera, so it needs that permission.`,
    feature: 'flash',
    permission: 'camera',
  },
  frontCamera: {
    Component: FrontCameraTest,
    icon: 'camera-account',
    accent: 'amber',
    summary: msg`Check the picture`,
    instructions: msg`The live picture should be sharp and clear. Nothing is saved.`,
    feature: 'frontCamera',
    permission: 'camera',
  },
  backCamera: {
    Component: BackCameraTest,
    icon: 'camera-outline',
    accent: 'amber',
    summary: msg`Check the focus`,
    instructions: msg`Aim at something near, then far. Both should be sharp. Nothing is saved.`,
    feature: 'backCamera',
    permission: 'camera',
  },
  proximity: {
    Component: ProximityTest,
    icon: 'hand-back-right-outline',
    accent: 'teal',
    summary: msg`Cover the sensor`,
    instructions: msg`Cover the top of the screen with your hand, then take your hand away.`,
    feature: 'proximity',
  },
  accelerometer: {
    Component: AccelerometerTest,
    icon: 'axis-arrow',
    accent: 'teal',
    summary: msg`Tilt the phone`,
    instructions: msg`Tilt the phone gently. The test passes as soon as the sensor follows gravity.`,
    feature: 'accelerometer',
  },
  buttons: {
    Component: ButtonsTest,
    icon: 'plus-minus-variant',
    accent: 'orange',
    summary: msg`Press both volume keys`,
    instructions: msg`Press volume up, then volume down. Your volume won't change.`,
  },
  battery: {
    Component: BatteryTest,
    icon: 'battery-heart-outline',
    accent: 'green',
    summary: msg`Check its health`,
    instructions: msg`The health should be good, and the temperature below 45 °C. The fewer charge cycles, the less worn the battery.`,
  },
  wifi: {
    Component: WifiTest,
    icon: 'wifi',
    accent: 'blue',
    summary: msg`Check the signal`,
    instructions: msg`Turn Wi-Fi on and join a network. Near the router, the signal should be strong. Nothing is sent.`,
    feature: 'wifi',
  },
  bluetooth: {
    Component: BluetoothTest,
    icon: 'bluetooth',
    accent: 'blue',
    summary: msg`Check that it turns on`,
    instructions: msg`Turn Bluetooth on. For a full check, also connect an accessory.`,
    feature: 'bluetooth',
    permission: 'bluetooth',
  },
  gps: {
    Component: GpsTest,
    icon: 'crosshairs-gps',
    accent: 'blue',
    summary: msg`Find satellites`,
    instructions: msg`Go outside or to a window. It can take up to 90 seconds. Your position is never shown or saved.`,
    feature: 'gps',
    permission: 'location',
  },
  charging: {
    Component: ChargingTest,
    icon: 'power-plug-outline',
    accent: 'green',
    summary: msg`Plug in a charger`,
    instructions: msg`Connect a charger that you know works. The phone should start to charge.`,
  },
};
