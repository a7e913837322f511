import { t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import type { PhoneFacts } from '../../domain/phoneTests/phoneFacts';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { describeReading } from '../../i18n/describeReading';
import { formatCalendarDate } from '../../utils/formatDate';
import { formatBytes, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

function formatModelName(phone: Pick<PhoneFacts, 'manufacturer' | 'model'> | undefined): string {
  return [phone?.manufacturer, phone?.model].filter(Boolean).join(' ') || UNAVAILABLE_TEXT;
}

/** Reports are excluded from backups, so a report without facts was made on the current model. */
function CurrentModelRow() {
  const { deviceInfo } = useServices();
  const loadDetails = useCallback(() => deviceInfo.getDeviceDetails(), [deviceInfo]);
  const { value: details } = useAsyncResult('getDeviceDetails', loadDetails);
  return (
    <ListRow
      icon="cellphone"
      title={formatModelName(details)}
      description={t`Other details weren't saved with this report.`}
    />
  );
}

function FactRows({ facts }: { facts: PhoneFacts }) {
  const { storageBytes, memoryBytes } = facts;
  const androidVersion = facts.androidVersion ?? UNAVAILABLE_TEXT;
  const battery = describeReading(facts.battery);
  return (
    <>
      <ListRow
        icon="cellphone"
        title={formatModelName(facts)}
        description={t`Android ${androidVersion}`}
      />
      <FieldRow label={t`Usable storage`} value={storageBytes ? formatBytes(storageBytes) : null} />
      <FieldRow label={t`Usable RAM`} value={memoryBytes ? formatBytes(memoryBytes) : null} />
      <FieldRow
        label={t`Security patch`}
        value={facts.securityPatch && formatCalendarDate(facts.securityPatch)}
      />
      <ListRow
        icon="battery-heart-outline"
        accent={facts.battery.health === 'good' ? 'green' : 'orange'}
        title={battery.summary}
        description={battery.detail}
      />
    </>
  );
}

export function PhoneFactsCard({ facts }: { facts: PhoneFacts | null }) {
  return <Card>{facts ? <FactRows facts={facts} /> : <CurrentModelRow />}</Card>;
}
