import { execSync } from 'node:child_process';

import { chromium } from 'playwright-core';

export function launchChromium(options) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  return chromium.launch({ executablePath, ...options });
}
