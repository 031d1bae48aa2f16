import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureView } from './FailureView';

export class RootErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <RenderFailureView
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

function RenderFailureView(props) {
  const { t } = useTranslation();
  return <FailureView title={t('common.renderFailed')} {...props} />;
}
