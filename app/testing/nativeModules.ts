import {Platform} from 'react-native';

// Import this module before any library whose native module a test replaces or inspects.

const expoCore = require('expo-modules-core');

const {requireNativeModule} = expoCore;
const nativeModules = new Map();

expoCore.requireNativeModule = (name: string) => {
  if (!nativeModules.has(name)) {
    nativeModules.set(name, requireNativeModule(name));
  }
  return nativeModules.get(name);
};

/** Returns the mock that a loaded library ships for its own native module. */
export function getNativeModule(name: string) {
  return nativeModules.get(name);
}

/** Call it before `require` loads the library. The result can `emit` the module's events. */
export function replaceNativeModule(name: string, members: object) {
  nativeModules.set(name, Object.assign(new expoCore.NativeModule(), {__expo_module_name__: name}, members));
  return nativeModules.get(name);
}

/** React Native and Expo each have a `Platform` object. */
export function setPlatform(OS: 'ios' | 'android', version = 36) {
  for (const platform of [Platform, expoCore.Platform]) {
    Object.assign(platform, {OS, select: options => options[OS] ?? options.native ?? options.default});
  }
  Object.defineProperty(Platform, 'Version', {value: version, configurable: true});
}

afterEach(() => setPlatform('ios'));
