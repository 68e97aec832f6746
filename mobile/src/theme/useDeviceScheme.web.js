// In a browser the classes follow a media query, and so does this.
export { useColorScheme as useDeviceScheme } from 'react-native';
