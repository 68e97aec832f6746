import { useNavigation } from '@react-navigation/native';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { StateCard } from '../components/common/StateCard';

export function FailedScreen({ onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')} back={navigation.canGoBack()}>
      <StateCard
        failed
        icon="alert-circle-outline"
        message={t('common.screenFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

class Guard extends Component {
  static getDerivedStateFromError = () => ({ crashed: true });
  state = { crashed: false };

  render() {
    if (!this.state.crashed) return this.props.children;
    return <FailedScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`, with which a screen's crash stays its own. */
export const guarded = ({ children }) => <Guard>{children}</Guard>;
