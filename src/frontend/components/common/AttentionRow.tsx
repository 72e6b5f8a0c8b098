import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconDisc } from './IconDisc';
import { ListRow, type ListRowProps } from './ListRow';
import type { Tone } from './tones';

interface AttentionRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'trailing' | 'onPress'
> {
  icon: LucideIcon;
  tone?: Tone;
}

/** A one-line card on Home for something that is waiting. */
export function AttentionRow({ icon, tone, ...row }: AttentionRowProps): ReactElement {
  return <ListRow {...row} card leading={<IconDisc icon={icon} tone={tone} />} />;
}
