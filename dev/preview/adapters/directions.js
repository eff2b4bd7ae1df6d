import { showToast } from "../../../src/utils/toast";

export default {
  openDirections: async (address) =>
    showToast(`A phone opens its maps app at ${address}.`, {
      icon: "navigation",
    }),
};
