import { usePermissionStore } from '../../stores/alerts';
import { systemAlerts } from './systemAlerts';

export async function checkPermission() {
  const permission = await systemAlerts.permission();
  if (permission !== usePermissionStore.getState().permission) {
    usePermissionStore.setState({ permission });
  }
}

/** Shows the system's question. Only ever called from a tap that says what it is for. */
export async function askPermission() {
  await systemAlerts.ask();
  await checkPermission();
}
