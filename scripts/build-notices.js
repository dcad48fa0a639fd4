// Writes the third-party notices, which the app and the server's package carry. It fails on a package with no licence.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { noticesFor } from './lib/notices.js';
import { app, root } from './lib/run.js';

const notices = noticesFor({
  root,
  projects: ['.', 'apps/server', 'apps/teacher'],
  // The build writes these into the service worker.
  also: ['workbox-precaching', 'workbox-routing'],
  works: {
    'The text of the Quran, its page layout and the font Amiri Quran': 'apps/teacher/assets/quran/NOTICE.txt',
    'The fonts Inter and Noto Naskh Arabic': 'apps/teacher/assets/fonts/LICENSE.txt',
    'The Feather icons': 'apps/teacher/assets/fonts/FEATHER.txt',
  },
});
writeFileSync(join(app, 'assets/notices.txt'), notices);
