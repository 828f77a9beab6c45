import { execSync } from 'node:child_process';

/** The system's Chromium, or the one named by `CHROMIUM`, with a camera that shows a test pattern or `cameraFrame`. */
export function chromiumOptions(cameraFrame?: string): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--use-fake-device-for-media-stream',
      ...(cameraFrame
        ? [`--use-file-for-fake-video-capture=${cameraFrame}`]
        : []),
    ],
  };
}

const hoursEast = 12 - new Date().getUTCHours();

/** Where it is now about noon, so that no day closes during a run on the real clock. */
export const MIDDAY_ZONE = `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
