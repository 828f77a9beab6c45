// Everything that needs reanimated, as one chunk. A module shared by two chunks would be loaded at launch.
export { SwipeZoom } from './history/SwipeZoom';
export { PhotosBeside, PhotosDivided } from './history/ZoomedPair';
export { AnimatedDrawIn } from './progress/AnimatedDrawIn';
export { AnimatedEntrance } from './today/AnimatedEntrance';
