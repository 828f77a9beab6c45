// npm runs `prepare` when it packs this project or installs it from git, which
// need the build, and also after a developer's own install, which does not.
const { spawnSync } = require('node:child_process');
const { realpathSync } = require('node:fs');

const ownInstall =
  !['pack', 'publish', 'run', 'run-script'].includes(process.env.npm_command) &&
  realpathSync(process.env.npm_config_local_prefix) === process.cwd();

if (!ownInstall) {
  // Standard output belongs to npm, which prints the tarball's name there.
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, 'run', '-s', 'build'],
    {
      stdio: ['ignore', 2, 2],
    },
  );
  process.exitCode = status ?? 1;
}
