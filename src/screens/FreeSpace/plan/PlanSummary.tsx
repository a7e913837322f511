import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { describeActionHeading, describeConsequence } from './planMessages';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FilterBar, type FilterOption } from '../../../components/FilterBar';
import { ListRow } from '../../../components/ListRow';
import { StatCards } from '../../../components/StatCards';
import { useDiskSpace } from '../../../context/VolumeContext';
import {
  type Disposal,
  filterSteps,
  type PlanAction,
  type PlanStep,
} from '../../../domain/plan/planSteps';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { describeKinds } from '../../../i18n/describeDeletion';
import { getCardMoveLabel } from '../../../i18n/describeTransfer';
import { formatList } from '../../../i18n/formatText';
import type { Volume } from '../../../ports/fileSystem';
import { formatBytes } from '../../../utils/formatNumber';
import { describeItemCount, getTopicAppearance, useTopicAppearance } from '../topicAppearance';

/** The free space before and after a plan that frees `freedBytes`. */
export function PlanForecast({ freedBytes }: { freedBytes: number }) {
  const diskSpace = useDiskSpace();
  return (
    diskSpace && (
      <StatCards
        statistics={[
          { label: t`Free space now`, value: formatBytes(diskSpace.freeBytes) },
          {
            label: t`After this plan`,
            value: formatBytes(diskSpace.freeBytes + freedBytes),
            color: 'success',
          },
        ]}
      />
    )
  );
}

interface DisposalPickerProps {
  disposal: Disposal;
  card?: Volume;
  onChange: (disposal: Disposal) => void;
}

export function DisposalPicker({ disposal, card, onChange }: DisposalPickerProps) {
  const options: FilterOption<PlanAction>[] = [
    { value: 'trash', label: t`Move to Trash` },
    { value: 'delete', label: t`Delete now` },
  ];
  return (
    <View>
      <AppText variant="label" aria-hidden>{t`What should happen to your files?`}</AppText>
      <FilterBar
        label={t`What should happen to your files?`}
        isWrapping
        options={card ? [...options, { value: 'move', label: getCardMoveLabel(card) }] : options}
        selectedValue={disposal.movesToCard ? 'move' : disposal.removal}
        onSelect={(action) =>
          onChange({
            movesToCard: action === 'move',
            removal: action === 'delete' ? action : 'trash',
          })
        }
      />
      {disposal.movesToCard && (
        <AppText variant="caption" color="secondaryText">
          {t`Only your own photos, videos and downloads can move. Apps need the others in place.`}
        </AppText>
      )}
    </View>
  );
}

function describeStep(step: PlanStep): string {
  if (step.apps) {
    return formatList(step.apps.map((app) => app.label));
  }
  const { section } = getTopicAppearance(step);
  return section === 'personal' || section === 'keeping'
    ? describeKinds(step.files)
    : describeItemCount(step);
}

function StepRow({ step }: { step: PlanStep }) {
  const { title, icon, accent } = useTopicAppearance(step);
  return (
    <ListRow
      icon={icon}
      accent={accent}
      title={title}
      description={describeStep(step)}
      valueText={formatBytes(step.sizeBytes)}
    />
  );
}

interface ActionProps {
  action: PlanAction;
  steps: PlanStep[];
  card?: Volume;
}

/** Lists those of `steps` that have `action`. Renders nothing without any. */
export function ActionCard({ action, steps, card }: ActionProps) {
  const actionSteps = filterSteps(steps, action);
  return (
    actionSteps.length > 0 && (
      <Card>
        <AppText role="heading" variant="heading">
          {`${describeActionHeading(action, card)} · ${formatBytes(sumSizes(actionSteps))}`}
        </AppText>
        {actionSteps.map((step) => (
          <StepRow key={step.kind} step={step} />
        ))}
      </Card>
    )
  );
}

/** What the confirmation says about those of `steps` that have `action`. Nothing without any. */
export function ActionConsequence({ action, steps, card }: ActionProps) {
  const actionSteps = filterSteps(steps, action);
  if (actionSteps.length === 0) {
    return null;
  }
  const { summary, details } = describeConsequence(action, actionSteps, card);
  return (
    <View accessible>
      <AppText variant="bodyStrong">{summary}</AppText>
      {action === 'delete' && (
        <AppText variant="label" color="danger">{t`This can't be undone.`}</AppText>
      )}
      {details !== '' && (
        <AppText variant="detail" color="secondaryText">
          {details}
        </AppText>
      )}
    </View>
  );
}
