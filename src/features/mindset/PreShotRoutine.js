import { Ball } from '../../components/Ball.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';

// The steps follow the order of the colors in a clearance, which every player knows.
const BALL_COLORS_BY_STEP = {
  decide: 'yellow',
  align: 'green',
  rehearse: 'brown',
  pause: 'blue',
  strike: 'pink',
};

export function PreShotRoutine() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('mindset.routine.title')} />
      <Card isList>
        {Object.entries(BALL_COLORS_BY_STEP).map(([step, color], index) => (
          <ListRow
            key={step}
            leading={<Ball color={color} size={28} />}
            title={`${index + 1}. ${t(`mindset.routine.steps.${step}.name`)}`}
            subtitle={t(`mindset.routine.steps.${step}.instruction`)}
          />
        ))}
      </Card>
    </>
  );
}
