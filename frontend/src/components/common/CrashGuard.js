import { Component } from 'react';
import { i18n } from '../../i18n';
import { Page } from './Page';
import { Message } from './States';

/** Turns a fault in a screen into a way back to Home, in place of a blank app. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = {
      label: i18n.t('common.failure.restart'),
      onPress: () => this.setState({ crashed: false }),
    };
    return (
      <Page>
        <Message
          icon="alert-circle"
          tone="warning"
          title={i18n.t('common.failure.crashTitle')}
          message={i18n.t('common.failure.crash')}
          action={action}
        />
      </Page>
    );
  }
}
