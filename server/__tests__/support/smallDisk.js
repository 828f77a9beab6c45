// Preloaded into a server: its disk has as many megabytes free as the file
// DATA_DIR/free-mb says, plus the reserve's 64 once that has been given up.
const fs = require('node:fs');
const { join } = require('node:path');

const inDataDir = name => join(process.env.DATA_DIR, name);
const { writeSync } = fs;

function freeMegabytes() {
  const stated = Number(fs.readFileSync(inDataDir('free-mb'), 'utf8'));
  return Math.max(0, stated + (fs.existsSync(inDataDir('reserve')) ? 0 : 64));
}

fs.statfsSync = () => ({ bavail: freeMegabytes(), bsize: 2 ** 20 });
fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && freeMegabytes() === 0) {
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};
