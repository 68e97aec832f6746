import { usePermissionStore } from '../../stores/alerts';
import { systemAlerts } from './systemAlerts';

export const checkPermission = async () =>
  usePermissionStore.setState({ permission: await systemAlerts.permission() });

/** Shows the system's question. Only ever called from a tap that says what it is for. */
export async function askPermission() {
  await systemAlerts.ask();
  await checkPermission();
}
