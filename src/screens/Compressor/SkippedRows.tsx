import { FAILURE_MESSAGES } from './messages';
import { FailureRow } from '../../components/storage/FailureRow';
import type { SkippedFile } from '../../domain/media/compressionJob';

export function SkippedRows({ skippedFiles }: { skippedFiles: SkippedFile[] }) {
  return skippedFiles.map(({ path, reason }) => (
    <FailureRow key={path} path={path} message={FAILURE_MESSAGES[reason]} />
  ));
}
