import { CATEGORIES, MAX_PLAN_DAYS } from '@baulkline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { SliderField } from '../../components/SliderField.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useGetRequestLocale } from '../../i18n/useLocale.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';

export function PlanGeneratorScreen({ navigation }) {
  const { t } = useTranslation();
  const { callables } = useServices();
  const { engine } = useSync();
  const ensureAiConsent = useEnsureAiConsent();
  const getRequestLocale = useGetRequestLocale();
  const [lengthDays, setLengthDays] = useState(14);
  const [sessionsPerWeek, setSessionsPerWeek] = useState(3);
  const [focus, setFocus] = useState(['potting']);

  const generate = useToastAction(async () => {
    if (await ensureAiConsent()) {
      await engine.flushOutbox();
      const request = { lengthDays, sessionsPerWeek, focus };
      const plan = await callables.call('generatePlan', { ...request, ...getRequestLocale() });
      navigation.navigate('PlanPreview', { request, plan });
    }
  });
  const toggleFocus = (category) =>
    setFocus(
      focus.includes(category) ? focus.filter((other) => other !== category) : [...focus, category],
    );

  return (
    <Screen
      title={t('plans.newPlan')}
      footer={
        <Button
          label={t('plans.generate')}
          isDisabled={focus.length === 0}
          isLoading={generate.isPending}
          onPress={generate.run}
        />
      }
    >
      <OfflineBanner message={t('plans.offline')} />
      <Card>
        <SliderField
          label={t('plans.lengthDays')}
          maximum={MAX_PLAN_DAYS}
          value={lengthDays}
          onChange={setLengthDays}
        />
        <SliderField
          label={t('plans.sessionsPerWeek')}
          maximum={7}
          value={sessionsPerWeek}
          onChange={setSessionsPerWeek}
        />
      </Card>
      <SectionTitle title={t('plans.focus')} />
      <Row shouldWrap>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            isSelected={focus.includes(category)}
            onPress={() => toggleFocus(category)}
          />
        ))}
      </Row>
    </Screen>
  );
}
