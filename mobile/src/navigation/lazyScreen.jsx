import { Component } from 'react';

import { Screen } from '../components/common/Screen';
import { StateCard } from '../components/common/StateCard';
import { i18n } from '../i18n/i18n';

/**
 * A screen whose code is fetched when first needed, and whose crash stays its own. Unlike
 * React.lazy, it can retry a failed fetch, and once preloaded it draws without suspending.
 */
export function lazyScreen(load) {
  let Loaded = null;
  const preload = async () => {
    Loaded ??= (await load()).default;
  };

  return class LazyScreen extends Component {
    static preload = preload;
    static getDerivedStateFromError = () => ({ failed: true });
    state = { ready: Loaded !== null, failed: false };

    open = () =>
      preload().then(
        () => this.setState({ ready: true, failed: false }),
        () => this.setState({ failed: true }),
      );

    componentDidMount() {
      if (!this.state.ready) this.open();
    }

    render() {
      if (this.state.failed) {
        const retry = { label: i18n.t('common.retry'), onPress: this.open };
        return (
          <Screen title={i18n.t('common.appName')}>
            <StateCard
              failed
              icon="alert-circle-outline"
              message={i18n.t('common.screenFailed')}
              action={retry}
            />
          </Screen>
        );
      }
      if (this.state.ready) return <Loaded {...this.props} />;
      return (
        <Screen>
          <StateCard loading message={i18n.t('common.loading')} />
        </Screen>
      );
    }
  };
}
