import { Switch } from 'react-native';

import { colors } from '../theme/tokens.js';

import { ListRow } from './ListRow.js';

const TRACK_COLORS = { false: colors.track, true: colors.accent };

export function SwitchRow({ icon, title, subtitle, isOn, isDisabled, onChange }) {
  const control = (
    <Switch
      accessibilityLabel={title}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={TRACK_COLORS}
      thumbColor={colors.textPrimary}
      ios_backgroundColor={colors.track}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={subtitle} trailing={control} />;
}
