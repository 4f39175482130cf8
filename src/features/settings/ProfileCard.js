import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';

import { Ball } from '../../components/Ball.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { Avatar } from '../home/Avatar.js';
import { LEVEL_BALL_COLORS } from '../onboarding/LevelPicker.js';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, level, city, country, weeklyHours, isEditor } = useProfile();
  return (
    <Card>
      <Row gap="md" shouldWrap>
        <Avatar name={displayName} size={60} />
        <TextColumn gap="xs">
          <Text variant="heading">{displayName}</Text>
          <Row>
            <Ball color={LEVEL_BALL_COLORS[level]} size={16} />
            <Text variant="label" color="textSecondary">
              {t(`common.levels.${level}`)}
            </Text>
          </Row>
        </TextColumn>
        <IconButton
          icon={Pencil}
          size={18}
          color="accent"
          isFilled
          label={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <Row shouldWrap>
        <Tag icon={MapPin} label={city} />
        <Tag color="textSecondary" label={t(`common.countries.${country}`)} />
        <Tag
          icon={Clock}
          color="textSecondary"
          label={t('settings.hoursPerWeek', { count: weeklyHours })}
        />
        {isEditor && <Tag color="success" label={t('settings.editor')} />}
      </Row>
    </Card>
  );
}
