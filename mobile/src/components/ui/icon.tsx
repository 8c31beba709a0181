// Icons are imported one by one, because the library's index adds 2.6 MB.
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bird from 'lucide-react-native/icons/bird';
import Bone from 'lucide-react-native/icons/bone';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Cat from 'lucide-react-native/icons/cat';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Fish from 'lucide-react-native/icons/fish';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pause from 'lucide-react-native/icons/pause';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rat from 'lucide-react-native/icons/rat';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Turtle from 'lucide-react-native/icons/turtle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, type Colour, type Tone } from '@/theme';
import { DRAWN_ANIMALS } from './drawn-animals';
import { usePalette } from './palette';

const ICONS = {
  ...DRAWN_ANIMALS,
  activity: Activity,
  alarmClock: AlarmClock,
  batteryWarning: BatteryWarning,
  bell: Bell,
  bellOff: BellOff,
  bellRing: BellRing,
  bird: Bird,
  bone: Bone,
  calendar: Calendar,
  calendarPlus: CalendarPlus,
  camera: Camera,
  cat: Cat,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circleCheck: CircleCheck,
  clock: Clock,
  cloudCheck: CloudCheck,
  cloudDownload: CloudDownload,
  cloudOff: CloudOff,
  copy: Copy,
  creditCard: CreditCard,
  dog: Dog,
  droplet: Droplet,
  egg: Egg,
  file: File,
  fileText: FileText,
  fish: Fish,
  footprints: Footprints,
  globe: Globe,
  heartPulse: HeartPulse,
  house: House,
  image: Image,
  info: Info,
  leaf: Leaf,
  listChecks: ListChecks,
  lock: Lock,
  logOut: LogOut,
  minus: Minus,
  package: Package,
  paperclip: Paperclip,
  pause: Pause,
  pawPrint: PawPrint,
  pencil: Pencil,
  pill: Pill,
  play: Play,
  plus: Plus,
  rabbit: Rabbit,
  rat: Rat,
  refreshCw: RefreshCw,
  scale: Scale,
  scanLine: ScanLine,
  scissors: Scissors,
  search: Search,
  settings: Settings,
  share: Share,
  shieldCheck: ShieldCheck,
  squirrel: Squirrel,
  stethoscope: Stethoscope,
  sunrise: Sunrise,
  syringe: Syringe,
  trash: Trash,
  trendingDown: TrendingDown,
  trendingUp: TrendingUp,
  triangleAlert: TriangleAlert,
  turtle: Turtle,
  undo: Undo2,
  user: User,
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
