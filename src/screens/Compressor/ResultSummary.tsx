import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatCards } from '../../components/StatCards';
import type { DoneJob } from '../../domain/media/compressionJob';
import { sumSizes } from '../../domain/storage/storageIndex';
import { formatBytes, formatCount } from '../../utils/formatNumber';

interface Props {
  doneJobs: DoneJob[];
  replacedJobs: DoneJob[];
}

export function ResultSummary({ doneJobs, replacedJobs }: Props) {
  if (doneJobs.length === 0) {
    return (
      <Card>
        <ListRow
          icon="information-outline"
          title="No copy was saved"
          description="Your originals are unchanged."
        />
      </Card>
    );
  }

  const beforeBytes = sumSizes(doneJobs.map((job) => job.source.entry));
  const afterBytes = sumSizes(doneJobs.map((job) => job.output));
  const netFreedBytes = sumSizes(replacedJobs.map((job) => job.source.entry)) - afterBytes;
  const title =
    replacedJobs.length > 0
      ? `${formatCount(replacedJobs.length, 'original')} replaced`
      : `${formatCount(doneJobs.length, 'copy', 'copies')} saved`;

  return (
    <>
      <Card>
        <ListRow
          icon="check-bold"
          accent="green"
          title={title}
          description="In the Compressed album"
        />
      </Card>
      <StatCards
        statistics={[
          { label: 'Before', value: formatBytes(beforeBytes) },
          { label: 'After', value: formatBytes(afterBytes) },
          {
            label: netFreedBytes < 0 ? 'Extra used' : 'Freed',
            value: formatBytes(Math.abs(netFreedBytes)),
            color: netFreedBytes < 0 ? 'warning' : 'success',
          },
        ]}
      />
    </>
  );
}
