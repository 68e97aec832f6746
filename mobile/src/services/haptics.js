import * as Haptics from 'expo-haptics';

const notify = (type) => () => Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]);

export const haptics = {
  select: () => Haptics.selectionAsync(),
  success: notify('Success'),
  warning: notify('Warning'),
  error: notify('Error'),
};
