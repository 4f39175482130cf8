import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';

import { TournamentTags } from './TournamentTags.js';

const DateBlock = memo(function DateBlock({ date, isActive }) {
  const { formatDate } = useFormat();
  const year = date.slice(0, 4);
  const isThisYear = useToday().startsWith(year);
  return (
    <Column gap="none" align="center" style={styles.date}>
      <Text variant="number" color={isActive ? 'textPrimary' : 'textSecondary'}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="overline" color={isActive ? 'accent' : 'textSecondary'}>
        {formatDate(date, 'monthShort')}
      </Text>
      {!isThisYear && (
        <Text variant="captionStrong" color="textSecondary">
          {year}
        </Text>
      )}
    </Column>
  );
});

/** A tournament's first day, name, `details`, and tags, which end with `children`. */
export function TournamentSummary({ tournament, details, isActive = true, isMoved, children }) {
  const { name, startDate, entryFeeText } = tournament;
  return (
    <Row gap="md" shouldWrap>
      <DateBlock date={startDate} isActive={isActive} />
      <TextColumn gap="xs">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        <TournamentTags tournament={tournament} isMoved={isMoved}>
          {isActive && entryFeeText !== '' && <Tag label={entryFeeText} color="textSecondary" />}
          {children}
        </TournamentTags>
      </TextColumn>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 46 } });
