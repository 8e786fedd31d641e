import {act, screen} from '@testing-library/react-native';

/** Finds the host view of an @expo/ui component by the props that it sends to the native side. */
export function getNativeView(matchesProps: (props) => unknown, container = screen.UNSAFE_root) {
  return container.find(({type, props}) => typeof type === 'string' && type.includes('ExpoUI') && Boolean(matchesProps(props)));
}

export function emitNativeEvent(view, handlerName: string, nativeEvent: object) {
  return act(async () => view.props[handlerName]({nativeEvent}));
}
