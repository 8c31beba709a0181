// Icons are imported one by one, because the library's index adds 2.6 MB.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bird from 'lucide-react-native/icons/bird';
import Bone from 'lucide-react-native/icons/bone';
import Cat from 'lucide-react-native/icons/cat';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Settings from 'lucide-react-native/icons/settings';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, type Colour, type Tone } from '@/theme';
import { usePalette } from './palette';

const ICONS = {
  alarmClock: AlarmClock,
  bellOff: BellOff,
  bellRing: BellRing,
  bird: Bird,
  bone: Bone,
  cat: Cat,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  clock: Clock,
  cloudOff: CloudOff,
  copy: Copy,
  dog: Dog,
  droplet: Droplet,
  footprints: Footprints,
  globe: Globe,
  house: House,
  info: Info,
  leaf: Leaf,
  listChecks: ListChecks,
  logOut: LogOut,
  minus: Minus,
  package: Package,
  pause: Pause,
  pawPrint: PawPrint,
  pencil: Pencil,
  pill: Pill,
  play: Play,
  plus: Plus,
  rabbit: Rabbit,
  settings: Settings,
  sunrise: Sunrise,
  syringe: Syringe,
  trash: Trash,
  triangleAlert: TriangleAlert,
  undo: Undo2,
  userPlus: UserPlus,
  users: Users,
  utensils: Utensils,
  x: X,
};
export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  size = 20,
  colour = 'ink',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}): ReactNode {
  const Drawing = ICONS[name];
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[colour]} strokeWidth={size > 32 ? 1.5 : 2} />
    </View>
  );
}

/** An icon on a round wash. */
export function Badge({ name, size = 40, tone = 'sky' }: { name: IconName; size?: number; tone?: Tone }): ReactNode {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: corner.pill,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} colour={tone} />
    </View>
  );
}
