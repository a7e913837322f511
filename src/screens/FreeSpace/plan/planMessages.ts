import { plural, t } from '@lingui/core/macro';

import type { AppWithMedia } from '../../../domain/apps/appMedia';
import {
  isPersonalKind,
  listStepFiles,
  type PlanAction,
  type PlanStep,
} from '../../../domain/plan/planSteps';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { countItems } from '../../../domain/suggestions/suggestion';
import { describeKinds } from '../../../i18n/describeDeletion';
import { formatItemCount, joinSentences } from '../../../i18n/formatText';
import { getVolumeName } from '../../../i18n/getVolumeName';
import type { Volume } from '../../../ports/fileSystem';
import type { UninstallResult } from '../../../store/runPlan';
import { formatBytes } from '../../../utils/formatNumber';

/** The label of the review's main button. It never calls trashed bytes freed. */
export function describePlanAction(
  steps: PlanStep[],
  freedBytes: number,
): { label: string; detail: string } {
  const count = countItems(steps);
  const size = formatBytes(freedBytes);
  return {
    label: steps.every(({ action }) => action === 'trash') ? t`Move to Trash` : t`Free up ${size}`,
    detail: formatItemCount(count),
  };
}

export function describeActionHeading(action: PlanAction, card: Volume | undefined): string {
  const cardName = card ? getVolumeName(card) : '';
  switch (action) {
    case 'delete':
      return t`Gets deleted for good`;
    case 'trash':
      return t`Goes to Trash`;
    case 'move':
      return t`Goes to ${cardName}`;
    case 'uninstall':
      return t`Apps to uninstall`;
  }
}

interface Consequence {
  summary: string;
  details: string;
}

function describeUninstall(apps: AppWithMedia[]): Consequence {
  const count = apps.length;
  const size = formatBytes(sumSizes(apps));
  const mediaBytes = apps.reduce((totalBytes, app) => totalBytes + app.mediaBytes, 0);
  const mediaSize = formatBytes(mediaBytes);
  return {
    summary: plural(count, {
      one: `Uninstall # app (${size})`,
      other: `Uninstall # apps (${size})`,
    }),
    details: joinSentences(
      t`Android asks you about each app, and deletes its data with it.`,
      mediaBytes > 0 && t`That also deletes ${mediaSize} of photos and other files in app folders.`,
    ),
  };
}

function describePersonalFiles(steps: PlanStep[]): string | false {
  const kinds = describeKinds(listStepFiles(steps.filter(({ kind }) => isPersonalKind(kind))));
  return kinds !== '' && t`That includes ${kinds}.`;
}

/** The part of the confirmation for `steps`, all of which have `action`. */
export function describeConsequence(
  action: PlanAction,
  steps: PlanStep[],
  card: Volume | undefined,
): Consequence {
  const count = countItems(steps);
  const size = formatBytes(sumSizes(steps));
  const kinds = steps.map((step) => step.kind);
  const cardName = card ? getVolumeName(card) : '';
  switch (action) {
    case 'delete':
      return {
        summary: plural(count, {
          one: `Delete # file (${size})`,
          other: `Delete # files (${size})`,
        }),
        details: joinSentences(
          describePersonalFiles(steps),
          kinds.includes('duplicates') && t`One copy of each duplicate stays.`,
          kinds.includes('trash') && t`Your gallery can no longer restore the files in its trash.`,
        ),
      };
    case 'trash':
      return {
        summary: plural(count, {
          one: `Move # file (${size}) to Trash`,
          other: `Move # files (${size}) to Trash`,
        }),
        details: joinSentences(
          describePersonalFiles(steps),
          t`Trash takes up space until you empty it.`,
        ),
      };
    case 'move':
      return {
        summary: plural(count, {
          one: `Move # file (${size}) to ${cardName}`,
          other: `Move # files (${size}) to ${cardName}`,
        }),
        details: t`Files keep their folders.`,
      };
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
