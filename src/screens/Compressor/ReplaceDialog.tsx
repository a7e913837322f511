import { describeLosses } from './messages';
import { DeletionDialog } from '../../components/storage/DeletionDialog';
import type { DoneJob } from '../../domain/media/compressionJob';
import type { DeletionResult } from '../../domain/operations/deleteEntries';

interface Props {
  jobs: DoneJob[];
  onCancel: () => void;
  onFinished: (result: DeletionResult) => void;
}

/** Deletes the originals of `jobs`, each only while its saved copy is still intact. */
export function ReplaceDialog({ jobs, ...dialogProps }: Props) {
  const keptCopies = new Map(jobs.map((job) => [job.source.entry.path, job.output]));
  const losses = [...new Set(jobs.flatMap((job) => job.losses))];
  const lossNote = losses.length > 0 ? ` You will lose: ${describeLosses(losses)}.` : '';
  return (
    <DeletionDialog
      tool="compressor"
      {...dialogProps}
      entries={jobs.map((job) => job.source.entry)}
      note={`The smaller copies stay in the Compressed album.${lossNote}`}
      options={{ needsSystemConsent: true, keptCopies, isReplacement: true }}
    />
  );
}
