import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Banner } from '../../components/Banner.js';

export function InjuryNotice({ text }) {
  return <Banner icon={HeartPulse} message={text} />;
}
