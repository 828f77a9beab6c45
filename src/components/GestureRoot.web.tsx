// In a browser the stack has no gestures, so the library loads only with the screens that use it.
export { View as GestureRoot } from 'react-native';
