import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { IconButton } from '@/frontend/components/common/IconButton';
import { revealFocus } from '@/frontend/components/layout/revealFocus';

export interface Position {
  index: number;
  count: number;
  onMove: (to: number) => void;
}

/** Reordering for those who cannot drag. */
export function MoveButtons({
  name,
  index,
  count,
  onMove,
}: Position & { name: string }): ReactElement {
  const { t } = useTranslation();
  const up = useRef<View>(null);
  const down = useRef<View>(null);
  const movedTo = useRef<number>(undefined);
  const move = (to: number): void => {
    movedTo.current = to;
    onMove(to);
  };

  // At either end the pressed arrow is disabled, so the other one takes the keyboard's focus.
  useEffect(() => {
    if (movedTo.current !== index) return;
    movedTo.current = undefined;
    if (index === 0) down.current?.focus();
    else if (index === count - 1) up.current?.focus();
    revealFocus();
  }, [index, count]);

  return (
    <>
      <IconButton
        ref={up}
        icon={ArrowUp}
        label={t('rules.moveUp', { name })}
        disabled={index === 0}
        onPress={() => move(index - 1)}
      />
      <IconButton
        ref={down}
        icon={ArrowDown}
        label={t('rules.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => move(index + 1)}
      />
    </>
  );
}
