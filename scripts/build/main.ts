import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';

buildServer()
  .then(() => buildWeb())
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
