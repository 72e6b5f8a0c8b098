import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/frontend/components/common/IconButton';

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
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('rules.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('rules.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
