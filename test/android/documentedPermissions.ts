import fs from 'node:fs';

import { PROJECT_ROOT } from './expoCli';

/** Returns the rows of the permission table in docs/privacy.md. */
export function readDocumentedPermissions() {
  const documentText = fs.readFileSync(`${PROJECT_ROOT}/docs/privacy.md`, 'utf8');
  const [, , ...bodyRows] = documentText.match(/^\|.*/gm);
  return bodyRows.map((row) => {
    const [, title, permissionCell] = row.split('|');
    const shortNames = permissionCell.match(/(?<=`)[A-Z_]+/g) ?? [];
    return {
      title: title.trim(),
      permissionNames: shortNames.map((name) => `android.permission.${name}`),
    };
  });
}
