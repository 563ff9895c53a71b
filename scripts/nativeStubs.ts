// The least of React Native's native side that a release bundle needs to render Home in Node.
import storedCollections from '../test/fixtures/storage-v1.json';

type DispatchEvent = (instanceHandle: object, eventName: string, payload: object) => void;

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, ...WINDOW },
};
const STORED_COLLECTIONS: Record<string, object> = storedCollections;

const NATIVE_MODULES: Partial<Record<string, object>> = {
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: WINDOW, screen: WINDOW } }) },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => 0 },
  RNAsyncStorage: {
    getValues: async (_databaseName: string, keys: string[]) =>
      keys.map(key => ({ key, value: JSON.stringify(STORED_COLLECTIONS[key]) })),
  },
  RNLocalize: { getNumberFormatSettings: () => ({ decimalSeparator: '.' }) },
};

/** Every method that `members` lacks does nothing. */
function createStub(members: object): object {
  return new Proxy(members, { get: (target, name) => Reflect.get(target, name) ?? (() => {}) });
}

function createUiManager(onText: (text: string) => void): object {
  let dispatchEvent: DispatchEvent;
  return createStub({
    registerEventHandler: (handler: DispatchEvent) => (dispatchEvent = handler),
    createNode(
      _tag: number,
      viewName: string,
      _rootTag: number,
      props: { text: string },
      instanceHandle: object,
    ) {
      if (viewName === 'RCTRawText') onText(props.text);
      if (viewName === 'RNCSafeAreaProvider') {
        setImmediate(() => dispatchEvent(instanceHandle, 'topInsetsChange', SAFE_AREA));
      }
      return {};
    },
  });
}

/** `onText` receives each rendered string. A timer with a delay never fires. */
export function createNativeGlobals(onText: (text: string) => void): object {
  const getNativeModule = (name: string): object =>
    createStub({ getConstants: () => ({}), ...NATIVE_MODULES[name] });
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: new Proxy({}, { get: (_, name) => getNativeModule(String(name)) }),
    nativeFabricUIManager: createUiManager(onText),
    nativeLoggingHook: (message: string) => console.error(message),
    requestAnimationFrame: () => {},
    cancelAnimationFrame: () => {},
    setTimeout: (callback: () => void, delayMs = 0) => delayMs === 0 && setImmediate(callback),
    clearTimeout: () => {},
  };
}
