import { createContext, runInContext } from 'node:vm';

// Runs worklets as a phone does: from their emitted source, in a bare context of their own, with
// copies of what they captured. In a browser, and in plain Jest, they are ordinary closures.

const context = createContext({});
const inContext = (source) => runInContext(source, context);
const copies = new WeakMap();
const originals = new WeakMap();

/** Objects that the libraries let both runtimes share. */
export const sharedWithUI = new WeakMap();

/**
 * A phone throws only when the call is made. This throws as the worklet crosses, so that it also
 * checks the branches that no test runs. Only `scheduleOnRN` may be given a plain function.
 */
function checkCaptures({ __initData: { code, location }, __closure }) {
  const names = /const\[(.*?)\]=this\.__closure/.exec(code)?.[1].split(',') ?? [];
  names.forEach((name, index) => {
    const value = __closure[index];
    const isPlain = typeof value === 'function' && !value.__initData && !sharedWithUI.has(value);
    if (value === undefined && new RegExp(`\\b${name}\\(`).test(code)) {
      throw new Error(`A worklet in ${location} calls "${name}", which is defined after it.`);
    }
    if (isPlain && !code.includes(`scheduleOnRN(${name}`)) {
      throw new Error(`A worklet in ${location} uses "${name}", which is not a worklet.`);
    }
  });
}

function copyWorklet(worklet) {
  checkCaptures(worklet);
  const body = inContext(`(${worklet.__initData.code}\n)`);
  const self = {};
  self._recur = (...args) => body.apply(self, args);
  copies.set(worklet, self._recur);
  self.__closure = toUI(worklet.__closure);
  return self._recur;
}

function remoteFunction(original) {
  const remote = () => {
    throw new Error(`Called "${original.name}", which is not a worklet, on the UI thread.`);
  };
  originals.set(remote, original);
  return remote;
}

function copyObject(value) {
  if (ArrayBuffer.isView(value)) return inContext(value.constructor.name).from(value);
  if (Array.isArray(value)) return inContext('Array').from(value, toUI);
  if (value.constructor?.name !== 'Object') {
    throw new Error(`An instance of ${value.constructor?.name} cannot cross to the UI thread.`);
  }
  return inContext('Object').fromEntries(
    Object.entries(value).map(([key, item]) => [key, toUI(item)]),
  );
}

export function toUI(value) {
  if (Object(value) !== value) return value;
  if (sharedWithUI.has(value)) return sharedWithUI.get(value);
  const isSkiaObject = '__typename__' in value || value === global.SkiaApi;
  if (isSkiaObject) return value;
  if (typeof value !== 'function') return copyObject(value);
  return copies.get(value) ?? (value.__initData ? copyWorklet(value) : remoteFunction(value));
}

const toReact = (value) => {
  if (Array.isArray(value)) return Array.from(value, toReact);
  if (Object(value) !== value) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, toReact(item)]));
};

export const scheduleOnUI = (worklet, ...args) =>
  queueMicrotask(() => toUI(worklet)(...args.map(toUI)));

export function scheduleOnRN(remote, ...args) {
  const copied = toReact(args);
  queueMicrotask(() => originals.get(remote)(...copied));
}
sharedWithUI.set(scheduleOnRN, scheduleOnRN);

/** React may write a shared value. A read would block on the UI thread and copy it, so it throws. */
export function makeSharedValue(initial) {
  let value = toUI(initial);
  const onUI = { get: () => value, set: (next) => void (value = next) };
  const onReact = {
    get: () => {
      throw new Error('React read a shared value.');
    },
    set: (next) => queueMicrotask(() => onUI.set(toUI(next))),
    modify: (worklet) => queueMicrotask(() => onUI.set(toUI(worklet)(value))),
  };
  sharedWithUI.set(onReact, onUI);
  return onReact;
}
