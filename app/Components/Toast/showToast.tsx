import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastOptions } from './Toast';
import { getToastHost } from './ToastHost';

const NOTICE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

/** Shows `message` in place of the current toast, and announces it to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const host = getToastHost();
  // The host keeps its content during the hide animation, in which the action must not run twice.
  let hasActionRun = false;
  const action = options.action && {
    label: options.action.label,
    onPress: () => {
      if (!hasActionRun) {
        hasActionRun = true;
        host?.hideMessage();
        options.action?.onPress();
      }
    },
  };

  host?.showMessage({
    message,
    duration: action || options.isError ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
    renderCustomContent: () => (
      <Toast message={message} isError={options.isError} action={action} />
    ),
  });
  AccessibilityInfo.announceForAccessibility(message);
}
