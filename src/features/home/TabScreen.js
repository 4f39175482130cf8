import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { spacing } from '../../theme/tokens.js';

import { Avatar } from './Avatar.js';
import { SyncProblemBanner } from './SyncProblemBanner.js';
import { TodayCard } from './TodayCard.js';

/**
 * What follows the title on every tab. TabScreen renders it, except with `isScrollable={false}`,
 * where the tab puts it at the top of its list's header.
 */
export function TabNotices() {
  return (
    <>
      <TodayCard />
      <SyncProblemBanner />
    </>
  );
}

/** A Screen with the tabs' header: the title, the avatar that opens Settings, today's session. */
export function TabScreen({ title, headerTrailing, isScrollable = true, children, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const header = (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {headerTrailing}
      <Touchable label={t('home.openSettings')} onPress={() => navigation.navigate('Settings')}>
        <Avatar name={displayName} />
      </Touchable>
    </Row>
  );
  return (
    <Screen header={header} isAboveTabBar isScrollable={isScrollable} {...props}>
      {isScrollable && <TabNotices />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
