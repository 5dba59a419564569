import { nativeModules } from './native-modules';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-screens asks whether its views are there.
require('react-native').UIManager.getViewManagerConfig = () => ({});

/** Expo's Swift traps on the null pointer that Hermes gives an empty buffer. */
function callNative(nativeFunction, module, args) {
  if (args.some((arg) => ArrayBuffer.isView(arg) && arg.buffer.byteLength === 0)) {
    throw new Error(`${nativeFunction.name} was handed a null pointer`);
  }
  return nativeFunction.apply(module, args);
}
const acrossBoundary = (member) =>
  typeof member === 'function' ? new Proxy(member, { apply: callNative }) : member;

// A package takes its native module once, and each test has a phone of its own.
const core = require('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) =>
  name in nativeModules
    ? new Proxy(
        {},
        {
          get: (_, key) => acrossBoundary(nativeModules[name]?.[key]),
          set: (_, key, value) => Reflect.set(nativeModules[name], key, value),
        },
      )
    : requireNativeModule(name);

// What Node has, and Hermes lacks or has less of.
Object.assign(globalThis, require('abort-controller/dist/abort-controller'));
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Map.groupBy;
delete Object.groupBy;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
for (const name of ['crypto', 'BroadcastChannel', 'CompressionStream', 'DecompressionStream']) {
  Object.defineProperty(globalThis, name, { value: undefined, writable: true });
}
