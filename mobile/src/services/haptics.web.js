// Browsers refuse to vibrate before the first tap, and Safari never does.
const vibrate = (pattern) => () =>
  navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern);

export const haptics = {
  select: vibrate(10),
  success: vibrate([20, 60, 20]),
  warning: vibrate([40, 80, 40]),
  error: vibrate([60, 60, 60, 60, 60]),
};
