import './lib/stopWithNpm.js';
import './buildWeb.js';

await import('../server/scripts/demo/index.js');
