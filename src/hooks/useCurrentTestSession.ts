import { useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { isSessionEditable, type TestSession } from '../domain/phoneTests/testSession';
import { useAppSelector } from '../store/hooks';

/** The session to which a single test adds its result: the newest one, while it is editable. */
export function useCurrentTestSession(): TestSession | undefined {
  const newestSession = useAppSelector((state) => state.testSessions.sessions.at(0));
  const [nowMs, setNowMs] = useState(() => Date.now());
  useForegroundEffect(() => setNowMs(Date.now()));
  return newestSession && isSessionEditable(newestSession, nowMs) ? newestSession : undefined;
}
