import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Screen } from '../components/common/Screen';
import { StateCard } from '../components/common/StateCard';
import { FailedScreen } from './guarded';

const useScreenCode = create(() => ({ screens: null, failed: false }));

// React.lazy would remember a failed fetch for good.
function fetchCode() {
  import('./signedInScreens').then(
    (screens) => useScreenCode.setState({ screens }),
    () => useScreenCode.setState({ failed: true }),
  );
}

function Waiting() {
  const { t } = useTranslation();
  const failed = useScreenCode((state) => state.failed);
  useEffect(() => fetchCode(), []);
  if (failed) return <FailedScreen onRetry={fetchCode} />;
  return (
    <Screen>
      <StateCard loading message={t('common.loading')} />
    </Screen>
  );
}

/** The signed-in screen that the route names. The first to open fetches the code of all. */
export function LazyScreen(props) {
  const screens = useScreenCode((state) => state.screens);
  const Loaded = screens?.[props.route.name];
  return Loaded ? <Loaded {...props} /> : <Waiting />;
}
