import { searchApps, sortApps, sortByLabel } from './appListQuery';

function createApps(...labels) {
  return labels.map((label) => ({ label }));
}

function getLabels(apps) {
  return apps.map((app) => app.label);
}

describe('sortByLabel', () => {
  it('orders labels alphabetically whatever their case and accents', () => {
    const apps = createApps('Zoo', 'Étude', 'bank', 'Files');

    expect(getLabels(sortByLabel(apps))).toEqual(['bank', 'Étude', 'Files', 'Zoo']);
  });
});

describe('sortApps', () => {
  const appsByLabel = [
    { label: 'A', installedAtMs: 3, lastUsedAtMs: null, sizes: null },
    { label: 'B', installedAtMs: 1, lastUsedAtMs: 9, sizes: { totalBytes: 50, cacheBytes: 0 } },
    { label: 'C', installedAtMs: 4, lastUsedAtMs: 7, sizes: { totalBytes: 90, cacheBytes: 5 } },
    { label: 'D', installedAtMs: 2, lastUsedAtMs: 8, sizes: { totalBytes: 10, cacheBytes: 8 } },
  ];

  it.each([
    ['name', 'ascending', 'ABCD'],
    ['name', 'descending', 'DCBA'],
    ['size', 'ascending', 'DBCA'],
    ['size', 'descending', 'CBDA'],
    ['cacheSize', 'ascending', 'BCDA'],
    ['cacheSize', 'descending', 'DCBA'],
    ['installDate', 'ascending', 'BDAC'],
    ['installDate', 'descending', 'CADB'],
    ['lastUse', 'ascending', 'CDBA'],
    ['lastUse', 'descending', 'BDCA'],
  ])('sorts by %s, %s, as %s', (key, direction, expectedOrder) => {
    expect(getLabels(sortApps(appsByLabel, { key, direction })).join('')).toBe(expectedOrder);
  });
});

describe('searchApps', () => {
  const apps = createApps('Café Rewards', 'Resume Builder', 'C++ (Pro)', 'Карты', '地图');

  it.each([
    ['CAFE', 'Café Rewards'],
    ['résumé', 'Resume Builder'],
    [' builder ', 'Resume Builder'],
    ['++ (', 'C++ (Pro)'],
    ['карты', 'Карты'],
    ['图', '地图'],
  ])('matches "%s" to "%s"', (query, expectedLabel) => {
    expect(getLabels(searchApps(apps, query))).toEqual([expectedLabel]);
  });
});
