import { createEmitter } from "./emitter";

export const createFakeAppState = () => {
  const { emit, subscribe } = createEmitter();
  return { subscribe, setActive: emit };
};
