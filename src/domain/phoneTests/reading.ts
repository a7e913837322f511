import { z } from 'zod';

export const batteryReadingSchema = z.object({
  kind: z.literal('battery'),
  level: z.number().nullable(),
  health: z.enum(['good', 'overheated', 'dead', 'overVoltage', 'failure', 'cold']).nullable(),
  temperatureCelsius: z.number().nullable(),
  cycleCount: z.number().nullable(),
});

/** What a test measured, as reports store it. A value that the test did not observe is null. */
export const readingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('colors'), colorCount: z.number() }),
  z.object({
    kind: z.literal('touch'),
    maxTouchCount: z.number(),
    touchedCellCount: z.number(),
    cellCount: z.number(),
  }),
  z.object({ kind: z.literal('chime'), noteCount: z.number(), volumeFraction: z.number() }),
  z.object({ kind: z.literal('earpiece'), isRouteConfirmed: z.boolean() }),
  z.object({ kind: z.literal('recording'), peakLevelDb: z.number().nullable() }),
  z.object({ kind: z.literal('vibration'), pulseCount: z.number() }),
  z.object({ kind: z.enum(['camera', 'torch']), openDurationMs: z.number().nullable() }),
  z.object({
    kind: z.literal('proximity'),
    nearCm: z.number().nullable(),
    farCm: z.number().nullable(),
  }),
  z.object({ kind: z.literal('acceleration'), x: z.number(), y: z.number(), z: z.number() }),
  z.object({ kind: z.literal('accelerationTimeout'), sampleCount: z.number() }),
  z.object({ kind: z.literal('volumeKeys'), pressedKeys: z.array(z.enum(['up', 'down'])) }),
  batteryReadingSchema,
  z.object({ kind: z.literal('radioOff') }),
  z.object({
    kind: z.literal('wifi'),
    connection: z.object({ signalDbm: z.number(), frequencyMhz: z.number() }).nullable(),
  }),
  z.object({ kind: z.literal('bluetooth'), pairedDeviceCount: z.number() }),
  z.object({
    kind: z.literal('gps'),
    accuracyMeters: z.number().nullable(),
    durationMs: z.number(),
  }),
  z.object({
    kind: z.literal('charging'),
    chargingState: z.enum(['charging', 'full', 'paused', 'unplugged']),
  }),
  // Stored format 1 kept each reading as English text.
  z.object({ kind: z.literal('text'), text: z.string() }),
]);

export type Reading = z.infer<typeof readingSchema>;

export type ReadingOfKind<Kind extends Reading['kind']> = Extract<Reading, { kind: Kind }>;
