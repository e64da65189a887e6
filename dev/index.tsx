import '@expo/metro-runtime';
import './controls.css';

import { HankenGrotesk_300Light } from '@expo-google-fonts/hanken-grotesk/300Light';
import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { Workbench } from './ControlPanel/Workbench';
import { SimulatedPhone } from './Phone/SimulatedPhone';
import { startSimulator } from './Simulator/startSimulator';

/** A window larger than a phone shows the workbench, which loads this entry again in a frame. */
const WORKBENCH_MEDIA_QUERY = '(min-width: 760px) and (min-height: 500px)';

async function startPreview(): Promise<void> {
  await loadAsync({
    HankenGrotesk_300Light,
    HankenGrotesk_400Regular,
    HankenGrotesk_500Medium,
    HankenGrotesk_600SemiBold,
  });
  if (window.frameElement === null && window.matchMedia(WORKBENCH_MEDIA_QUERY).matches) {
    registerRootComponent(Workbench);
    return;
  }
  const simulator = await startSimulator();
  registerRootComponent(() => <SimulatedPhone simulator={simulator} />);
}

void startPreview();
