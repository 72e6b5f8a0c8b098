import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { TabRoutes } from './routes';

export const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: House,
  Growth: Sprout,
  Students: Users,
  Rankings: Trophy,
  Store: Gift,
};

export const isTab = (name: string): name is keyof TabRoutes => name in TAB_ICONS;
