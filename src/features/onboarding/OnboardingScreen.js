import { createProfile, profileSchema } from '@baulkline/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLocales } from 'expo-localization';

import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';

import { CityFields } from './CityFields.js';
import { GameFields } from './GameFields.js';
import { OnboardingStep } from './OnboardingStep.js';
import { WelcomeStep } from './WelcomeStep.js';

// Each step is a route, so that Android's back button and iOS's back swipe return to the last one.
const Stack = createNativeStackNavigator();

const STEPS = [
  { name: 'Name', fieldNames: ['displayName'], Content: WelcomeStep },
  { name: 'Game', fieldNames: ['level', 'weeklyHours'], Content: GameFields },
  { name: 'City', fieldNames: ['city', 'country'], Content: CityFields },
];

export function OnboardingScreen() {
  const { userId, engine } = useSync();
  const [{ regionCode }] = useLocales();
  const form = useForm({
    schema: profileSchema,
    initialValues: {
      displayName: '',
      level: null,
      weeklyHours: 4,
      city: '',
      country: regionCode === 'GB' ? 'UK' : 'PL',
    },
  });
  const save = useToastAction(async () => {
    const record = createProfile(userId, form.validate());
    await engine.saveRecords([{ collection: 'profiles', record }]);
    playHaptic('success');
  });
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {STEPS.map(({ name }, index) => (
        <Stack.Screen key={name} name={name}>
          {() => (
            <OnboardingStep
              steps={STEPS}
              index={index}
              form={form}
              isSaving={save.isPending}
              onFinish={save.run}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
