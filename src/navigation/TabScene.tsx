// On phones the navigator itself detaches a tab that is out of view.
export { Fragment as TabScene } from 'react';
