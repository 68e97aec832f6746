import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { noteLayerOpen, useLayerStore } from '../../stores/layers';
import { AlertBanner } from '../notifications/AlertBanner';
import { ToastHost } from './ToastHost';

// iOS refuses to present one while the last is still fading out.
const FADE_OUT_MS = 450;

function mustWait() {
  const { open, closedAt } = useLayerStore.getState();
  return Platform.OS === 'ios' && (open > 0 || Date.now() - closedAt < FADE_OUT_MS);
}

/** The toast and the alert banner. An open Layer would cover them, so it draws them itself. */
export function Notices({ inLayer = false }) {
  const covered = useLayerStore(({ open }) => open > 0);
  if (covered !== inLayer) return null;
  return (
    <>
      <ToastHost atTop={inLayer} />
      <AlertBanner />
    </>
  );
}

/**
 * A Modal over the whole screen, one at a time. It steps aside while another screen is in front of
 * its own, as after a tap on an alert.
 */
export function Layer({ children, ...modal }) {
  const [waiting, setWaiting] = useState(mustWait);
  const visible = useIsFocused() && !waiting;

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setWaiting(false), FADE_OUT_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  useEffect(() => (visible ? noteLayerOpen() : undefined), [visible]);

  if (!visible) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent {...modal}>
      {children}
      <Notices inLayer />
    </Modal>
  );
}
