import type { LucideIcon } from 'lucide-react-native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Flag from 'lucide-react-native/icons/flag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ClosureKind } from '@/domain/calendar';
import type { Tone } from '@/frontend/components/common/tones';

export const closureLooks: Record<ClosureKind, { icon: LucideIcon; tone: Tone }> = {
  publicHoliday: { icon: Flag, tone: 'danger' },
  vacation: { icon: TreePalm, tone: 'good' },
  closure: { icon: DoorClosed, tone: 'gold' },
};
