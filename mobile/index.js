import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { prepareAlerts } from './src/services/notifications/prepareAlerts';
import './src/theme/global.css';

prepareAlerts();
registerRootComponent(App);
