import { readDocumentedPermissions } from './documentedPermissions';
import { PERMISSION_PURPOSES } from '../../src/screens/Settings/permissionPurposes';

// releaseConfiguration.test.ts compares the same table with the manifests.
describe('About', () => {
  it('explains exactly the permissions that docs/privacy.md lists', () => {
    const expectedTitles = readDocumentedPermissions().map((row) => row.title);

    expect(new Set(PERMISSION_PURPOSES.map((row) => row.title.message))).toEqual(
      new Set(expectedTitles),
    );
  });
});
