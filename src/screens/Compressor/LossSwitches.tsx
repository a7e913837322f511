import { t } from '@lingui/core/macro';

import { LOSS_TEXTS } from './lossMessages';
import type { Replacement } from './useReplacement';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import type { Loss } from '../../domain/media/losses';
import { formatInteger } from '../../utils/formatNumber';

function countLosses(candidatesByJobId: Replacement['candidatesByJobId']): Map<Loss, number> {
  const countsByLoss = new Map<Loss, number>();
  for (const { job } of candidatesByJobId.values()) {
    job.losses.forEach((loss) => countsByLoss.set(loss, (countsByLoss.get(loss) ?? 0) + 1));
  }
  return countsByLoss;
}

/** One switch for each kind of loss among the replaceable jobs. Renders nothing if there is none. */
export function LossSwitches({ replacement }: { replacement: Replacement }) {
  const countsByLoss = countLosses(replacement.candidatesByJobId);
  if (countsByLoss.size === 0) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="heading">{t`What can you do without?`}</AppText>
      <AppText variant="detail" color="secondaryText">
        {t`Some copies lack these. Their originals are kept unless you accept the loss.`}
      </AppText>
      {[...countsByLoss].map(([loss, count]) => (
        <SwitchRow
          key={loss}
          title={`${t(LOSS_TEXTS[loss].name)} · ${formatInteger(count)}`}
          description={t(LOSS_TEXTS[loss].explanation)}
          value={replacement.acceptedLosses.includes(loss)}
          onValueChange={(isAccepted) => replacement.setLossAccepted(loss, isAccepted)}
        />
      ))}
    </Card>
  );
}
