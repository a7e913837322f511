import { plural, t } from '@lingui/core/macro';

import type { AppWithMedia } from '../../../domain/apps/appMedia';
import {
  isPersonalKind,
  listStepFiles,
  type PlanAction,
  type PlanStep,
  sumFreedBytes,
} from '../../../domain/plan/planSteps';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { countItems } from '../../../domain/suggestions/suggestion';
import { describeKinds } from '../../../i18n/describeDeletion';
import { joinSentences } from '../../../i18n/formatText';
import { getVolumeName } from '../../../i18n/getVolumeName';
import type { Volume } from '../../../ports/fileSystem';
import type { UninstallResult } from '../../../store/runPlan';
import { formatBytes } from '../../../utils/formatNumber';

/** The label of the review's main button. It never calls trashed bytes freed. */
export function describePlanAction(steps: PlanStep[]): { label: string; detail: string } {
  const count = countItems(steps);
  const size = formatBytes(sumFreedBytes(steps));
  return {
    label: steps.every(({ action }) => action === 'trash') ? t`Move to Trash` : t`Free up ${size}`,
    detail: plural(count, { one: '# item', other: '# items' }),
  };
}

export function describeActionHeading(action: PlanAction, card: Volume | undefined): string {
  const cardName = card ? getVolumeName(card) : '';
  switch (action) {
    case 'delete':
      return t`Deleted for good`;
    case 'trash':
      return t`Goes to Trash`;
    case 'move':
      return t`Goes to ${cardName}`;
    case 'uninstall':
      return t`Apps to uninstall`;
  }
}

function describeUninstall(apps: AppWithMedia[]): string {
  const count = apps.length;
  const size = formatBytes(sumSizes(apps));
  const mediaBytes = apps.reduce((totalBytes, app) => totalBytes + app.mediaBytes, 0);
  const mediaSize = formatBytes(mediaBytes);
  return joinSentences(
    plural(count, {
      one: `# app (${size}) will be uninstalled with its data. Android asks you first.`,
      other: `# apps (${size}) will be uninstalled with their data. Android asks you about each.`,
    }),
    mediaBytes > 0 && t`That also deletes ${mediaSize} of photos and other files in app folders.`,
  );
}

function describePersonalFiles(steps: PlanStep[]): string | false {
  const kinds = describeKinds(listStepFiles(steps.filter(({ kind }) => isPersonalKind(kind))));
  return kinds !== '' && t`That includes ${kinds}.`;
}

/** The paragraph of the confirmation for `steps`, all of which have `action`. */
export function describeConsequence(
  action: PlanAction,
  steps: PlanStep[],
  card: Volume | undefined,
): string {
  const count = countItems(steps);
  const size = formatBytes(sumSizes(steps));
  const kinds = steps.map((step) => step.kind);
  const cardName = card ? getVolumeName(card) : '';
  switch (action) {
    case 'delete':
      return joinSentences(
        plural(count, {
          one: `# file (${size}) will be deleted.`,
          other: `# files (${size}) will be deleted.`,
        }),
        describePersonalFiles(steps),
        t`This can't be undone.`,
        kinds.includes('duplicates') && t`One copy of each duplicate stays.`,
        kinds.includes('trash') && t`Your gallery can no longer restore the files in its trash.`,
      );
    case 'trash':
      return joinSentences(
        plural(count, {
          one: `# file (${size}) will move to Trash, where it takes up space until you empty it.`,
          other: `# files (${size}) will move to Trash, where they take up space until you empty it.`,
        }),
        describePersonalFiles(steps),
      );
    case 'move':
      return plural(count, {
        one: `# file (${size}) will move to ${cardName}, and keep its folder.`,
        other: `# files (${size}) will move to ${cardName}, and keep their folders.`,
      });
    case 'uninstall':
      return describeUninstall(steps.flatMap((step) => step.apps ?? []));
  }
}

export function describeUninstallResult({
  uninstalled,
  cancelled,
  failed,
}: UninstallResult): string {
  const count = uninstalled.length;
  const size = formatBytes(sumSizes(uninstalled));
  const keptCount = cancelled.length;
  return joinSentences(
    count > 0 &&
      plural(count, {
        one: `Uninstalled # app, which took up ${size}.`,
        other: `Uninstalled # apps, which took up ${size}.`,
      }),
    keptCount > 0 &&
      plural(keptCount, { one: '# app stayed installed.', other: '# apps stayed installed.' }),
    ...failed.map(({ label }) => t`${label} wasn't uninstalled. You can also try from App info.`),
  );
}
