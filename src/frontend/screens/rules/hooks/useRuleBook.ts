import { useRef, useState } from 'react';
import type { EditablePlace } from '@/contract/calls/rules';
import { useSnack } from '@/frontend/components/common/Snack';
import { useAction } from '@/frontend/hooks/useAction';
import { useCall, type Read } from '@/frontend/hooks/useCall';
import { withEdit, type QuickEdit } from '../arrangement';

export interface RuleBook {
  read: Read<EditablePlace[]>;
  /** Shows the change at once, and takes it back with a message if it cannot be saved. */
  change: (edit: QuickEdit) => void;
}

export function useRuleBook(): RuleBook {
  const snack = useSnack();
  const saved = useCall('listRules', {});
  const [unsaved, setUnsaved] = useState<QuickEdit[]>([]);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());
  const options = { onFailed: (_: unknown, text: string): void => snack(text, 'danger') };
  const changeRule = useAction('changeRule', options);
  const order = {
    orderRules: useAction('orderRules', options),
    orderPlaces: useAction('orderPlaces', options),
  };

  const save = (edit: QuickEdit): Promise<unknown> =>
    edit.kind === 'switch'
      ? changeRule.run({ params: { id: edit.id }, body: { active: edit.active } })
      : order[edit.kind].run({ body: { ids: edit.ids } });

  return {
    read: { ...saved, data: saved.data && unsaved.reduce(withEdit, saved.data.places) },
    change(edit) {
      setUnsaved((edits) => [...edits, edit]);
      // One at a time, so that quick taps reach the server in the order they were made.
      lastSave.current = lastSave.current
        .then(() => save(edit))
        .then(() => setUnsaved((edits) => edits.filter((other) => other !== edit)));
    },
  };
}
