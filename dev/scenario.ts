const SCENARIOS = [
  'default',
  'no-access',
  'media-only',
  'empty',
  'large',
  'sd-card',
  'large-sd-card',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

export function parseScenario(queryString: string): Scenario {
  const name = new URLSearchParams(queryString).get('scenario') ?? 'default';
  const scenario = SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) {
    throw new Error(`scenario must be one of ${SCENARIOS.join(', ')}, got "${name}"`);
  }
  return scenario;
}
