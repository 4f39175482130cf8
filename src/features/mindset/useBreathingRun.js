import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useToast } from '../../components/ToastProvider.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { createId } from '../../services/createId.js';
import { useSync } from '../../sync/SyncProvider.js';

import { createBreathingTimer } from './createBreathingTimer.js';

/**
 * Starts a run on mount and returns `{ timer, status, elapsedSeconds }`. The run is saved under
 * one id whenever its clock stops, so it is stored once, even if the app is killed while paused.
 */
export function useBreathingRun({ pattern, durationSeconds }) {
  const navigation = useNavigation();
  const { engine } = useSync();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  const [runId] = useState(createId);
  const [timer] = useState(() => createBreathingTimer({ durationSeconds }));

  const saveStoppedRun = useEffectEvent(({ status, elapsedSeconds }) => {
    if (status !== 'running' && elapsedSeconds > 0) {
      const record = { id: runId, pattern, seconds: elapsedSeconds };
      engine
        .saveRecords([{ collection: 'breathingRuns', record }])
        .catch((error) => showToast({ message: getFailureMessage(error), isError: true }));
    }
  });

  useEffect(() => {
    const unsubscribe = timer.state.subscribe((state) => saveStoppedRun(state));
    timer.start();
    return () => {
      // Pausing before unsubscribing saves a run that is left by the back button or swipe.
      timer.pause();
      unsubscribe();
    };
  }, [timer]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        timer.pause();
      }
    });
    return () => subscription.remove();
  }, [timer]);

  // A tapped reminder can open another screen on top of the run.
  useEffect(() => navigation.addListener('blur', timer.pause), [navigation, timer]);

  return { timer, ...useStore(timer.state) };
}
