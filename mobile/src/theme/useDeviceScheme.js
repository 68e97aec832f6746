import { useColorScheme } from 'nativewind';

// NativeWind's own reading, so that text never changes colour before its ground does.
export const useDeviceScheme = () => useColorScheme().colorScheme;
