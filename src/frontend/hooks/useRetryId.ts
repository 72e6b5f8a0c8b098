import { useCallback, useState } from 'react';
import { newId } from '@/frontend/services/newId';

/** An id that stays the same across retries, so that the server acts once. Renew it after success. */
export function useRetryId(): [id: string, renew: () => void] {
  const [id, setId] = useState(newId);
  return [id, useCallback(() => setId(newId()), [])];
}
