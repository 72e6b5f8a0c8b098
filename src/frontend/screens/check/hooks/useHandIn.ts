import { useEffect, useState } from 'react';
import type { Answers } from '@/domain/rules';
import { handInCheck } from '@/frontend/application/checkSync';
import { refreshCalls } from '@/frontend/application/queries';
import { useSession } from '@/frontend/application/session';
import type { StudentDay } from '@/frontend/application/studentDay';

const DOUBLE_TAP_MS = 700;

interface HandIn {
  /** `sent` only for a check that was handed in from this screen, and not refused. */
  phase: 'idle' | 'sending' | 'justSent' | 'sent';
  handIn: (day: StudentDay, answers: Answers) => Promise<void>;
}

export function useHandIn(): HandIn {
  const { session } = useSession();
  const [phase, setPhase] = useState<HandIn['phase']>('idle');

  useEffect(() => {
    if (phase !== 'justSent') return;
    const timer = setTimeout(() => setPhase('sent'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const handIn: HandIn['handIn'] = async ({ date, ruleSet, places }, answers) => {
    if (!session) return;
    setPhase('sending');
    const { state } = await handInCheck(session, { date, ruleSet, places, answers });
    // The form must not be offered again until it shows what the server now asks.
    if (state === 'refused') await refreshCalls(['today']);
    setPhase(state === 'refused' ? 'idle' : 'justSent');
  };
  return { phase, handIn };
}
