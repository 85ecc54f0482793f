import type { LottieViewProps } from 'lottie-react-native';
import { Component, type ReactElement } from 'react';
import { View } from 'react-native';

export default class LottieView extends Component<LottieViewProps> {
  play = jest.fn();
  pause = jest.fn();
  reset = jest.fn();

  override render(): ReactElement {
    return <View testID="lottie-view" {...this.props} />;
  }
}
