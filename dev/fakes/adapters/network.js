import { createEmitter } from "./emitter";

export const createFakeNetwork = () => {
  const { emit, subscribe } = createEmitter();
  let isOnline = true;
  return {
    subscribe,
    isOnline: () => isOnline,
    setOnline: (value) => {
      isOnline = value;
      emit();
    },
  };
};
