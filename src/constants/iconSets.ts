export { default as controls } from '@expo/vector-icons/Feather';
export { default as subjects } from '@expo/vector-icons/MaterialCommunityIcons';
