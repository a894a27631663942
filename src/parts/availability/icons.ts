import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import WashingMachine from 'lucide-react-native/icons/washing-machine';

import type { Availability } from '@/domain/item/choices';

export const AVAILABILITY_ICONS: Readonly<Record<Availability, LucideIcon>> = {
  'at-hand': Shirt,
  wash: WashingMachine,
  lent: Users,
  repair: Scissors,
  stored: Package,
  'to-donate': Gift,
  'to-sell': HandCoins,
};
