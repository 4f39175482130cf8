import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { useTranslation } from '../../i18n/useTranslation.js';

/** Returns the props of the Button that starts free practice. */
export function useLogSessionAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('progress.logSession'),
    icon: Plus,
    onPress: () => navigation.navigate('SessionLogger'),
  };
}
