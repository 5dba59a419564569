import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Dimensions, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };
const ROW_HEIGHT = 76;

// So that each launch can run the entry afresh, without loading React Native anew.
const reactNative = require('react-native');
for (const name of ['AppRegistry', 'AppState', 'Platform']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
for (const name of [
  'expo',
  'react',
  'react-native',
  '../../../src/application/create-app',
  '../../../src/platform/phone/globals',
  '../../../src/platform/phone/ports',
  '../../../src/ui/Root',
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

function isControl(node, name) {
  if (typeof node.type !== 'string' || !/^(button|tab|radio)$/.test(node.props.role)) return false;
  const label = node.props.accessibilityLabel ?? textOf(node);
  return typeof name === 'string' ? label === name : name.test(label);
}

/** A rough stand-in for layout. A view as tall as its content takes half of the window. */
function heightOf({ type, props }, windowHeight) {
  if (props.index !== undefined) return ROW_HEIGHT;
  const { flex, flexGrow, position } = StyleSheet.flatten(props.style) ?? {};
  const fills = type !== 'View' || flex || flexGrow || position === 'absolute';
  return fills ? windowHeight : windowHeight / 2;
}

function setWindow(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

/** Someone who holds the phone. */
export class Listener {
  laidOut = new WeakSet();

  constructor(phone) {
    this.phone = phone;
  }

  async launch({
    links,
    backendUrl = 'https://backend.test',
    analyticsUrl = '',
    size = PHONE,
  } = {}) {
    this.screens?.unmount();
    toast.dismiss();
    this.phone.startProcess(links);
    process.env.EXPO_PUBLIC_BACKEND_URL = backendUrl;
    process.env.EXPO_PUBLIC_ANALYTICS_URL = analyticsUrl;
    setWindow(size);
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    jest.isolateModules(() => require('../../../index'));
    this.App = register.mock.lastCall[1]();
    await this.makeScreens();
  }

  async makeScreens() {
    this.screens = render(createElement(this.App));
    await this.settle();
  }

  /** Lets the screens answer whatever `happen` does. */
  async settle(happen) {
    await act(async () => void happen?.());
    for (let round = 0; round < 3; round++) {
      await this.wait(100);
      this.layOut();
    }
  }

  rotate() {
    const { width, height } = Dimensions.get('window');
    this.laidOut = new WeakSet();
    return this.settle(() => setWindow({ width: height, height: width }));
  }

  wait(spanMs) {
    return act(() => this.phone.clock.advance(spanMs));
  }

  /** A list or the roll draws nothing until it has been told its size. */
  layOut() {
    const { width, height } = Dimensions.get('window');
    const waiting = screen.UNSAFE_root.findAll(
      (node) => typeof node.type === 'string' && node.props.onLayout && !this.laidOut.has(node),
    );
    act(() => {
      for (const node of waiting) {
        this.laidOut.add(node);
        const layout = { x: 0, y: 0, width, height: heightOf(node, height) };
        node.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }

  /** The control with this label or text. Where a sheet is open, the one in the sheet. */
  control(name) {
    // Several times as fast as `getByRole`, which asks of every element whether it is hidden.
    const control = screen.UNSAFE_root.findAll((node) => isControl(node, name)).findLast(
      (node) => !isHiddenFromAccessibility(node),
    );
    if (!control) throw new Error(`There is no ${name} to tap`);
    return control;
  }

  tap(name) {
    const control = this.control(name);
    return this.settle(() => fireEvent.press(control));
  }

  /** A tap that also says where and when it lands: `{ pageX, pageY, timestamp }`. */
  touch(name, nativeEvent) {
    const control = this.control(name);
    return this.settle(() => {
      fireEvent(control, 'touchStart', { nativeEvent });
      fireEvent.press(control, { nativeEvent });
    });
  }

  async tapThrough(...names) {
    for (const name of names) await this.tap(name);
  }

  type(label, text) {
    const field = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
    return this.settle(() => fireEvent.changeText(field, text));
  }
}
