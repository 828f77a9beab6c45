// Expo's development server, with the app pointed at the stand-in unless another server is named.
import { STAND_IN_CODE, startStandIn } from '../server/standIn';
import { publishFaceModel } from './build/buildWeb';
import { runExpo } from './build/runExpo';

async function develop(expoArgs: string[]): Promise<number> {
  await publishFaceModel();
  let url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) {
    ({ url } = await startStandIn());
    console.log(`The stand-in is at ${url}. Its code is ${STAND_IN_CODE}.`);
  }
  return runExpo(['start', ...expoArgs], 'inherit', {
    EXPO_PUBLIC_API_URL: url,
  });
}

void develop(process.argv.slice(2)).then(process.exit);
