import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../common/IconButton';

/** A dark stage for a photo, a video or the camera. `header` sits beside the close button. */
export function FullScreen({ header, footer, onClose, children, ...props }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      onAccessibilityEscape={onClose}
      {...props}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-gutter py-3">
        <IconButton icon="close" variant="onNavy" label={t('common.close')} onPress={onClose} />
        <View className="flex-1">{header}</View>
      </View>
      <View className="flex-1">{children}</View>
      {footer && (
        <View className="w-full max-w-content gap-3 self-center px-gutter py-4">{footer}</View>
      )}
    </View>
  );
}
