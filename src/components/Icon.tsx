// One import for each icon: the package's root import adds 2.7 MB to the bundle.
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BanIcon from 'lucide-react-native/icons/ban';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CameraIcon from 'lucide-react-native/icons/camera';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import CoinsIcon from 'lucide-react-native/icons/coins';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EqualIcon from 'lucide-react-native/icons/equal';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HeartIcon from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import InfoIcon from 'lucide-react-native/icons/info';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import MinusIcon from 'lucide-react-native/icons/minus';
import PaletteIcon from 'lucide-react-native/icons/palette';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PiggyBankIcon from 'lucide-react-native/icons/piggy-bank';
import PlusIcon from 'lucide-react-native/icons/plus';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Share2Icon from 'lucide-react-native/icons/share-2';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShoppingBasketIcon from 'lucide-react-native/icons/shopping-basket';
import StarIcon from 'lucide-react-native/icons/star';
import TrashIcon from 'lucide-react-native/icons/trash';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

const ICONS = {
  alert: TriangleAlertIcon,
  archive: ArchiveIcon,
  arrowDown: ArrowDownIcon,
  arrowLeft: ArrowLeftIcon,
  arrowUp: ArrowUpIcon,
  ban: BanIcon,
  basket: ShoppingBasketIcon,
  bell: BellIcon,
  bellOff: BellOffIcon,
  calendar: CalendarIcon,
  camera: CameraIcon,
  chart: ChartColumnIcon,
  check: CheckIcon,
  chevronDown: ChevronDownIcon,
  chevronLeft: ChevronLeftIcon,
  chevronRight: ChevronRightIcon,
  close: XIcon,
  coffee: CoffeeIcon,
  coins: CoinsIcon,
  download: DownloadIcon,
  ellipsis: EllipsisIcon,
  equal: EqualIcon,
  heart: HeartIcon,
  history: RotateCcwClockIcon,
  image: ImageIcon,
  infinity: InfinityIcon,
  info: InfoIcon,
  lock: LockIcon,
  minus: MinusIcon,
  palette: PaletteIcon,
  pencil: PencilIcon,
  piggyBank: PiggyBankIcon,
  plus: PlusIcon,
  question: CircleQuestionMarkIcon,
  redo: Redo2Icon,
  reorder: ArrowUpDownIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: Share2Icon,
  shield: ShieldCheckIcon,
  sound: Volume2Icon,
  spreadsheet: FileSpreadsheetIcon,
  star: StarIcon,
  trash: TrashIcon,
  trendDown: TrendingDownIcon,
  trendUp: TrendingUpIcon,
  unarchive: ArchiveRestoreIcon,
  undo: Undo2Icon,
  unlock: LockOpenIcon,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Replaces `color` on a background that is not from the theme. */
  hexColor?: string;
  isFilled?: boolean;
}

/** Decorative: the control that contains an icon carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  hexColor,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  const stroke = hexColor ?? colors[color];
  return (
    <LucideIcon
      size={size}
      color={stroke}
      fill={isFilled ? stroke : 'none'}
      style={FIXED_SIZE}
      aria-hidden
    />
  );
}

const FIXED_SIZE = { flexShrink: 0 };
