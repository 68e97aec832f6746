import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toast';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { box: 'bg-slate', icon: 'check-circle-outline', shownMs: 3500 },
  error: { box: 'bg-danger', icon: 'alert-circle-outline', shownMs: 7000 },
};
const ABOVE_TABS_AND_FOOTERS = 92;

/** `atTop` keeps it clear of a sheet and its keyboard. */
export function ToastHost({ atTop }) {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.shownAt + TONES[toast.tone].shownMs - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { box, icon } = TONES[toast.tone];
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-gutter"
      style={atTop ? { top: insets.top + 8 } : { bottom: insets.bottom + ABOVE_TABS_AND_FOOTERS }}
    >
      <View
        role="alert"
        className={classes('max-w-full flex-row items-center gap-2 rounded-control px-4 py-3', box)}
      >
        <Icon name={icon} color="white" />
        <Text color="white" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
