import Crosshair from 'lucide-react-native/icons/crosshair';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';

export const TOPIC_ICONS = {
  technique: Crosshair,
  tactics: Shield,
  matchprep: Trophy,
  general: MessageCircle,
};
