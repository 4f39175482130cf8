import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeferredContent } from '../../components/DeferredContent.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { StatTiles } from '../progress/StatTiles.js';

import { BookmarkButton } from './BookmarkButton.js';
import { DeleteDrillButton } from './DeleteDrillButton.js';
import { summarizeDrill } from './describeDrill.js';
import { DiagramLegend } from './DiagramLegend.js';
import { DrillDiagram } from './DrillDiagram.js';
import { CoachingSections, SetupCard } from './DrillInstructions.js';
import { DrillResultsLink } from './DrillResultsLink.js';
import { DrillRow } from './DrillRow.js';
import { ShotGuide } from './ShotGuide.js';
import { useGetDrill } from './useDrills.js';

function DrillTags({ drill: { category, level, record, targetAttempts } }) {
  const { t } = useTranslation();
  return (
    <Row shouldWrap>
      <Tag label={t(`common.categories.${category}`)} />
      <Tag
        color="textSecondary"
        label={
          level ? t(`common.levels.${level}`) : t('common.attempts', { count: targetAttempts })
        }
      />
      {record?.catalogId ? (
        <Tag color="success" icon={BookmarkCheck} label={t('drills.inLibrary')} />
      ) : null}
    </Row>
  );
}

function DrillTargets({ drill: { targetAttempts, targetRate, minutesPerAttempt } }) {
  const { t } = useTranslation();
  const stats = [
    { label: t('drills.detail.attempts'), value: targetAttempts },
    {
      label: t('drills.detail.passMark'),
      value: Math.max(1, Math.round(targetAttempts * targetRate)),
    },
    { label: t('drills.detail.minutes'), value: Math.ceil(targetAttempts * minutesPerAttempt) },
  ];
  return <StatTiles stats={stats} />;
}

export function DrillDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { drillId } = route.params;
  const getDrill = useGetDrill();
  const drill = getDrill(drillId);

  if (!drill) {
    return (
      <Screen title="">
        <EmptyState
          title={t('drills.detail.missingTitle')}
          message={t('drills.detail.missingMessage')}
        />
      </Screen>
    );
  }

  const isFromCatalog = Boolean(drill.level);
  const harderDrill = getDrill(drill.harderDrillId);
  const actions = (
    <>
      {drill.record && (
        <IconButton
          icon={Pencil}
          label={t('drills.form.editTitle')}
          onPress={() => navigation.navigate('DrillForm', { drillId })}
        />
      )}
      {isFromCatalog ? <BookmarkButton drill={drill} /> : <DeleteDrillButton drill={drill} />}
    </>
  );
  const practiseButton = (
    <Button
      icon={Play}
      label={t('drills.detail.practise')}
      onPress={() => navigation.navigate('SessionLogger', { drillId })}
    />
  );
  return (
    <Screen title="" headerTrailing={actions} footer={practiseButton}>
      <Text role="heading" variant="title">
        {drill.name}
      </Text>
      <DrillTags drill={drill} />
      {drill.layout && (
        <>
          <DrillDiagram drill={drill} />
          <DiagramLegend layout={drill.layout} />
        </>
      )}
      <SetupCard drill={drill} />
      {isFromCatalog && <DrillTargets drill={drill} />}
      <DrillResultsLink drillId={drillId} />
      <DeferredContent>
        {drill.layout?.shot && <ShotGuide shot={drill.layout.shot} />}
        {isFromCatalog && <CoachingSections drill={drill} />}
        {harderDrill && (
          <>
            <SectionTitle title={t('drills.detail.nextDrill')} />
            <Card isList>
              <DrillRow
                drill={harderDrill}
                subtitle={summarizeDrill(t, harderDrill)}
                onPress={() => navigation.push('DrillDetail', { drillId: harderDrill.id })}
              />
            </Card>
          </>
        )}
      </DeferredContent>
    </Screen>
  );
}
