import { useState } from 'react';
import { newId } from '@/frontend/services/newId';

export interface RetryIds {
  idFor: (subject: unknown) => string;
  /** Call after success, so that the same subject can be sent anew. */
  renew: () => void;
}

/** Ids that make the server act once on a retry. What was changed after a failure is no retry. */
export function useRetryIds(): RetryIds {
  const [ids] = useState(() => new Map<string, string>());
  return {
    idFor(subject) {
      const key = JSON.stringify(subject);
      const id = ids.get(key) ?? newId();
      ids.set(key, id);
      return id;
    },
    renew: () => ids.clear(),
  };
}
