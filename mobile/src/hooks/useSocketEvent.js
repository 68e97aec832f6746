import { useEffect, useEffectEvent } from 'react';

import { onSocketEvent } from '../services/socket';

export function useSocketEvent(event, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketEvent(event, (payload) => handle(payload)), [event]);
}
