import { z } from 'zod';

import type { StoredFields } from './storedRow';

/** Version 1 stored the reason for a skip at the start of the user's note. */
const DENIED_NOTE_PREFIX = /^permission denied(; |$)/;

const resultV1Schema = z.looseObject({
  status: z.string(),
  measured: z.string().nullable(),
  note: z.string(),
});
const sessionV1Schema = z.looseObject({ results: z.array(resultV1Schema) });

function migrateResult(result: z.infer<typeof resultV1Schema>) {
  const isPermissionDenied = result.status === 'skipped' && DENIED_NOTE_PREFIX.test(result.note);
  return {
    ...result,
    measured: result.measured === null ? null : { kind: 'text', text: result.measured },
    note: isPermissionDenied ? result.note.replace(DENIED_NOTE_PREFIX, '') : result.note,
    isPermissionDenied,
  };
}

/** Returns an invalid session unchanged, so that validation drops only that one. */
function migrateSession(storedSession: unknown): unknown {
  const { data: session } = sessionV1Schema.safeParse(storedSession);
  return session
    ? { ...session, phoneFacts: null, results: session.results.map(migrateResult) }
    : storedSession;
}

export function migrateTestSessionsToV2(fields: StoredFields): StoredFields {
  return Array.isArray(fields.sessions)
    ? { ...fields, sessions: fields.sessions.map(migrateSession) }
    : fields;
}
