// Each icon has its own import, because the package's index would add 9 MB to the bundle.
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import BankIcon from '@hugeicons/core-free-icons/BankIcon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import CalculatorIcon from '@hugeicons/core-free-icons/CalculatorIcon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Certificate01Icon from '@hugeicons/core-free-icons/Certificate01Icon';
import ChartBarLineIcon from '@hugeicons/core-free-icons/ChartBarLineIcon';
import ChartCandlestickIcon from '@hugeicons/core-free-icons/ChartCandlestickIcon';
import ChartLineData02Icon from '@hugeicons/core-free-icons/ChartLineData02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import CustomerSupportIcon from '@hugeicons/core-free-icons/CustomerSupportIcon';
import DashboardSquare01Icon from '@hugeicons/core-free-icons/DashboardSquare01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import File02Icon from '@hugeicons/core-free-icons/File02Icon';
import FingerPrintIcon from '@hugeicons/core-free-icons/FingerPrintIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import Leaf01Icon from '@hugeicons/core-free-icons/Leaf01Icon';
import LiveStreaming02Icon from '@hugeicons/core-free-icons/LiveStreaming02Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Login01Icon from '@hugeicons/core-free-icons/Login01Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import Message01Icon from '@hugeicons/core-free-icons/Message01Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import Money03Icon from '@hugeicons/core-free-icons/Money03Icon';
import MoneyExchange01Icon from '@hugeicons/core-free-icons/MoneyExchange01Icon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import MoreHorizontalCircle01Icon from '@hugeicons/core-free-icons/MoreHorizontalCircle01Icon';
import Mortarboard01Icon from '@hugeicons/core-free-icons/Mortarboard01Icon';
import NewsIcon from '@hugeicons/core-free-icons/NewsIcon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import PauseCircleIcon from '@hugeicons/core-free-icons/PauseCircleIcon';
import PercentIcon from '@hugeicons/core-free-icons/PercentIcon';
import PieChartIcon from '@hugeicons/core-free-icons/PieChartIcon';
import PlayCircleIcon from '@hugeicons/core-free-icons/PlayCircleIcon';
import PlayListIcon from '@hugeicons/core-free-icons/PlayListIcon';
import ReceiptTextIcon from '@hugeicons/core-free-icons/ReceiptTextIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon';
import Ticket01Icon from '@hugeicons/core-free-icons/Ticket01Icon';
import TradeDownIcon from '@hugeicons/core-free-icons/TradeDownIcon';
import TradeUpIcon from '@hugeicons/core-free-icons/TradeUpIcon';
import UserCircleIcon from '@hugeicons/core-free-icons/UserCircleIcon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon';
import ViewOffIcon from '@hugeicons/core-free-icons/ViewOffIcon';
import Wallet01Icon from '@hugeicons/core-free-icons/Wallet01Icon';
import Wifi01Icon from '@hugeicons/core-free-icons/Wifi01Icon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';

export const ICONS = {
  announcement: Megaphone01Icon,
  bank: BankIcon,
  bell: Notification01Icon,
  book: BookOpen01Icon,
  calculator: CalculatorIcon,
  calendar: Calendar03Icon,
  channels: Share08Icon,
  clock: Clock01Icon,
  coins: Money03Icon,
  company: Building03Icon,
  course: Mortarboard01Icon,
  currency: MoneyExchange01Icon,
  delete: Delete02Icon,
  demo: ChartCandlestickIcon,
  document: File02Icon,
  done: CheckmarkCircle02Icon,
  download: Download04Icon,
  fall: TradeDownIcon,
  fingerprint: FingerPrintIcon,
  globe: Globe02Icon,
  halt: PauseCircleIcon,
  hidden: ViewOffIcon,
  holder: Certificate01Icon,
  info: InformationCircleIcon,
  leaf: Leaf01Icon,
  live: LiveStreaming02Icon,
  location: Location01Icon,
  lock: SquareLock02Icon,
  market: ChartLineData02Icon,
  me: UserCircleIcon,
  message: Message01Icon,
  microphone: Mic01Icon,
  more: MoreHorizontalCircle01Icon,
  news: NewsIcon,
  offline: WifiDisconnected01Icon,
  people: UserGroupIcon,
  percent: PercentIcon,
  phone: SmartPhone01Icon,
  playlist: PlayListIcon,
  rise: TradeUpIcon,
  search: Search01Icon,
  service: DashboardSquare01Icon,
  shield: SecurityCheckIcon,
  signIn: Login01Icon,
  signOut: Logout01Icon,
  star: StarIcon,
  support: CustomerSupportIcon,
  target: Target02Icon,
  tax: ReceiptTextIcon,
  theme: Moon02Icon,
  ticket: Ticket01Icon,
  topic: Tag01Icon,
  video: Video01Icon,
  volume: ChartBarLineIcon,
  wallet: Wallet01Icon,
  warning: Alert02Icon,
  watch: PlayCircleIcon,
  wealth: PieChartIcon,
  wifi: Wifi01Icon,
};

export type IconName = keyof typeof ICONS;
