import { plural, t } from '@lingui/core/macro';

import { appendToGroup } from '../../utils/grouping';
import { getBaseName } from '../../utils/paths';
import { ListRow } from '../ListRow';

function describePaths(paths: string[]): string {
  const name = getBaseName(paths[0]);
  const otherCount = paths.length - 1;
  return otherCount > 0
    ? plural(otherCount, { one: `“${name}” and # more`, other: `“${name}” and # more` })
    : t`“${name}”`;
}

/** One row for each cause, so that any number of failures fits in a dialog. */
export function FailureSummary({ failures }: { failures: { path: string; message: string }[] }) {
  const pathsByMessage = new Map<string, string[]>();
  failures.forEach(({ path, message }) => appendToGroup(pathsByMessage, message, path));
  return [...pathsByMessage].map(([message, paths]) => (
    <ListRow key={message} title={describePaths(paths)} description={message} />
  ));
}
