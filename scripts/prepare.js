// npm runs `prepare` after every plain install, where nothing needs building yet. It is also the
// only script that npm runs when another project installs this one from git, which needs the build.
import { execSync } from 'node:child_process';

// Set only while npm is fetching this folder as a package.
if (process.env.npm_package_resolved) execSync('npm run build', { stdio: 'inherit' });
