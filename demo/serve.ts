import { startDemo } from './startDemo';

startDemo().then(
  ({ url }) =>
    console.log(`The demo is at ${url}. Reloading the page starts it afresh.`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
