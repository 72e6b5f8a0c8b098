import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import type { EditablePlace } from '@/contract/calls/rules';
import { LIMITS } from '@/contract/limits';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { FormField } from '@/frontend/components/common/FormField';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useAction } from '@/frontend/hooks/useAction';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import type { Closable } from '@/frontend/screens/settings/components/Closable';

/** Adds a place, or renames or deletes the one given. */
export function PlaceSheet({ place, onClose }: Closable & { place?: EditablePlace }): ReactElement {
  const { t } = useTranslation();
  const save = useCallForm(place ? 'renamePlace' : 'addPlace', {
    schema: calls.renamePlace.body,
    defaults: { name: place?.name ?? '' },
    toInput: (body, id) => (place ? { params: { id: place.id }, body } : { body: { ...body, id } }),
    onDone: onClose,
  });
  const remove = useAction('deletePlace', { onDone: onClose });

  return (
    <Sheet
      open
      title={t(place ? 'rules.place.edit' : 'rules.place.add')}
      dirty={save.dirty}
      onClose={onClose}
    >
      <FormField
        control={save.control}
        name="name"
        label={t('rules.place.name')}
        placeholder={t('rules.place.example')}
        limit={LIMITS.placeName}
        onSubmitEditing={save.submit}
      />
      <FailureBanner of={save.failure ? save : remove} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
      {place && (
        <Button
          kind="dangerOutline"
          label={t('rules.place.delete')}
          busy={remove.busy}
          onPress={() => remove.run({ params: { id: place.id } })}
        />
      )}
    </Sheet>
  );
}
