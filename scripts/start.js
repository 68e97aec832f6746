import './lib/stopWithNpm.js';
// Loading the settings first reports a bad one before the build, not after it.
import '../server/config/settings.js';
import './buildWeb.js';

await import('../server/index.js');
