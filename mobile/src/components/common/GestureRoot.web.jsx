// A browser's gestures need no root, and the library would add to the first load.
export { View as GestureRoot } from 'react-native';
