import { showToast } from "../../../src/utils/toast";

export default {
  openDirections: async (destination) =>
    showToast(`A phone opens its maps app at ${destination}.`, {
      icon: "navigation",
    }),
};
