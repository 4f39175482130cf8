import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

function Instruction({ icon, color, label, text }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon icon={icon} color={color} />
      <Column gap="none" isFlexible>
        <Text variant="strong">{label}</Text>
        <Text color="textSecondary">{text}</Text>
      </Column>
    </Row>
  );
}

export function SetupCard({ drill: { description, success } }) {
  const { t } = useTranslation();
  if (!description && !success) {
    return null;
  }
  return (
    <Card>
      {Boolean(description) && (
        <Instruction icon={Crosshair} label={t('drills.detail.setup')} text={description} />
      )}
      {Boolean(success) && (
        <Instruction
          icon={CircleCheck}
          color="success"
          label={t('drills.detail.success')}
          text={success}
        />
      )}
    </Card>
  );
}

/** The coaching points and variations of a catalogue drill. */
export function CoachingSections({ drill: { tips, easier, harder } }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('drills.detail.tips')} />
      <Card>
        {tips.map((tip, index) => (
          <Row key={tip} accessible gap="md" align="flex-start">
            <Text variant="numberSmall" color="accent" isCentered style={{ minWidth: 20 }}>
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{tip}</Text>
          </Row>
        ))}
      </Card>
      <SectionTitle title={t('drills.detail.variations')} />
      <Card>
        <Instruction icon={TrendingDown} label={t('drills.detail.easier')} text={easier} />
        <Instruction
          icon={TrendingUp}
          color="warning"
          label={t('drills.detail.harder')}
          text={harder}
        />
      </Card>
    </>
  );
}
