import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { IsoDate } from '@Domain/Time/types';
import { useDialog } from '@Hooks/useDialog';
import { useNavigation } from '@react-navigation/native';
import { ApiError, hasErrorCode } from '@Services/Api/ApiError';
import { describeApiError } from '@Services/Api/describeApiError';
import { useEffect } from 'react';

const DISCLOSURE = {
  title: 'Plan by voice',
  message:
    'Your recording goes through Evenhour’s server to an outside service that turns it into text. Evenhour keeps neither the audio nor the text. English only.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

function describeCaptureError(error: unknown): string {
  if (hasErrorCode(error, 'network_unreachable')) {
    return 'Voice planning needs a connection.';
  }
  if (error instanceof ApiError) {
    return describeApiError(error);
  }
  console.warn('Voice capture failed', error);
  return 'Couldn’t use the microphone.';
}

/** Returns the function that turns speech into a draft. `date` applies when none is spoken. */
export function useDictateTask(date: IsoDate | undefined): () => Promise<void> {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { api } = useServices();
  const { permissions, voiceCapture, voiceConsent } = useStores();

  useEffect(() => voiceCapture.cancel, [voiceCapture]);

  function offerManualEntry(message: string): void {
    const onPress = (): void => navigation.navigate('TaskEditor', { prefill: { date } });
    showToast(message, { action: { label: 'Type it', onPress } });
  }

  async function requestConsent(): Promise<boolean> {
    return (
      voiceConsent.getState() ||
      ((await dialog.confirm(DISCLOSURE)) && trySave(() => voiceConsent.save(true)))
    );
  }

  /** The system dialog pauses the app, so it must have closed before the capture starts. */
  async function requestMicrophone(): Promise<boolean> {
    const isGranted = (): boolean => permissions.getState().states?.microphone === 'granted';
    if (!isGranted()) {
      await permissions.request('microphone');
    }
    return isGranted();
  }

  async function captureDraft(): Promise<void> {
    if (!(await requestMicrophone())) {
      offerManualEntry('Voice planning needs the microphone.');
      return;
    }
    const draft = await voiceCapture.capture();
    if (draft !== null) {
      const startMinute = draft.startMinute ?? undefined;
      navigation.navigate('TaskEditor', {
        prefill: { ...draft, date: draft.date ?? date, startMinute },
      });
    }
  }

  return async () => {
    if (api === null) {
      offerManualEntry('Voice planning isn’t available in this version.');
    } else if (await requestConsent()) {
      await captureDraft().catch((error) => offerManualEntry(describeCaptureError(error)));
    }
  };
}
