import type { IconSource } from '@Components/Icon';
import type { PermissionKey } from '@Domain/Launcher/permission';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import ScanEye from 'lucide-react-native/icons/scan-eye';

interface PermissionDescription {
  title: string;
  icon: IconSource;
  summary: string;
  reason: string;
  features: readonly string[];
  /** What the app does without the permission. */
  fallback: string;
}

export const PERMISSION_DESCRIPTIONS: Record<PermissionKey, PermissionDescription> = {
  home: {
    title: 'Home app',
    icon: House,
    summary: 'Opens when you press Home',
    reason: 'Android shows one app as your home screen. You can switch back at any time.',
    features: ['Your clock, next task and pinned apps when you press Home'],
    fallback: 'Without it, Evenhour opens from its icon like any other app.',
  },
  accessibility: {
    title: 'App detection',
    icon: ScanEye,
    summary: 'Sees which app is open, for blocking. Reads no text.',
    reason:
      'Android’s accessibility service tells Evenhour which app is open, and whether it is showing short videos. What it sees stays on this phone.',
    features: ['Blocking apps', 'Enforcing daily limits', 'Blocking short videos'],
    fallback: 'Without it, your rules are kept but nothing is blocked.',
  },
  usage: {
    title: 'Usage access',
    icon: ChartLine,
    summary: 'Limits and Insights',
    reason: 'Android records how long each app is open. Evenhour adds that up on this phone.',
    features: ['Daily time limits', 'Screen time in Insights'],
    fallback: 'Without it, limits can’t be counted and Insights has no screen time.',
  },
  overlay: {
    title: 'Display over apps',
    icon: Layers,
    summary: 'Shows the block screen',
    reason: 'Evenhour covers a blocked app to say why it is blocked and when it unlocks.',
    features: ['The block screen'],
    fallback: 'Without it, opening a blocked app sends you straight back to Home.',
  },
  notificationListener: {
    title: 'Silence notifications',
    icon: BellOff,
    summary: 'Quiet during focus',
    reason:
      'Android’s notification access lets Evenhour mute other apps while you focus. It doesn’t read or remove notifications, and calls and alarms still ring.',
    features: ['Silence during focus sessions'],
    fallback: 'Without it, notifications sound as usual while you focus.',
  },
  notifications: {
    title: 'Notifications',
    icon: Bell,
    summary: 'Reminders and the timer',
    reason: 'Evenhour notifies you about the tasks, sessions and limits that you set.',
    features: ['Task reminders', 'The focus countdown', 'A warning before a limit is reached'],
    fallback: 'Without it, reminders don’t appear.',
  },
  exactAlarms: {
    title: 'Exact alarms',
    icon: AlarmClock,
    summary: 'Reminders on the minute',
    reason: 'Android delays an app’s alarms to save battery unless you allow exact ones.',
    features: ['Reminders that arrive on time', 'The end of a session announced on time'],
    fallback: 'Without it, a reminder can arrive late.',
  },
  microphone: {
    title: 'Microphone',
    icon: Mic,
    summary: 'Planning by voice',
    reason:
      'Evenhour records only after you tap the microphone in the planner, for at most 30 seconds. The recording is sent for transcription and then deleted.',
    features: ['Adding a task by voice'],
    fallback: 'Without it, you type your tasks.',
  },
};
