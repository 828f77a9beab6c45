// Preloaded into a server: prints each flush to disk, with its file's path.
const fs = require('node:fs');

const paths = new Map();
const report = path => fs.writeSync(1, `synced ${path}\n`);
const { openSync, fsyncSync } = fs;
const { open, writeFile } = fs.promises;

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, path);
  return descriptor;
};
fs.fsyncSync = descriptor => {
  fsyncSync(descriptor);
  report(paths.get(descriptor));
};
fs.promises.open = async (path, ...rest) => {
  const handle = await open(path, ...rest);
  const sync = handle.sync.bind(handle);
  handle.sync = () => sync().then(() => report(path));
  return handle;
};
fs.promises.writeFile = async (path, content, options) => {
  await writeFile(path, content, options);
  if (options?.flush) report(path);
};
