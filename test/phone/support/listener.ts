import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import { toast } from 'sonner-native';

const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };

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

/** Someone who holds the phone. */
export class Listener {
  laidOut = new WeakSet();

  constructor(phone) {
    this.phone = phone;
  }

  async launch({ links, backendUrl = 'https://backend.test', size = PHONE } = {}) {
    this.screens?.unmount();
    toast.dismiss();
    this.phone.startProcess(links);
    process.env.EXPO_PUBLIC_BACKEND_URL = backendUrl;
    const window = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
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
        const isRow = node.props.index !== undefined;
        const layout = { x: 0, y: 0, width, height: isRow ? 76 : height };
        node.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }

  /** The control with this label or text. Where a sheet is open, the one in the sheet. */
  tap(name) {
    // Several times as fast as `getByRole`, which asks of every element whether it is hidden.
    const control = screen.UNSAFE_root.findAll((node) => isControl(node, name)).findLast(
      (node) => !isHiddenFromAccessibility(node),
    );
    if (!control) throw new Error(`There is no ${name} to tap`);
    return this.settle(() => fireEvent.press(control));
  }

  async tapThrough(...names) {
    for (const name of names) await this.tap(name);
  }

  type(label, text) {
    const field = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
    return this.settle(() => fireEvent.changeText(field, text));
  }
}
