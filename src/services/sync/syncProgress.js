import { isRefusal } from "./syncErrors";

const FAILURE_COUNT_FOR_BADGE = 3;

// `errorCode` is set only once the failure deserves the retry badge.
const IDLE = {
  isSyncing: false,
  isRefused: false,
  failureCount: 0,
  errorCode: null,
};

const countFailure = (progress, error) => {
  const failureCount = progress.failureCount + 1;
  const isRefused = isRefusal(error);
  const hasBadge = isRefused || failureCount >= FAILURE_COUNT_FOR_BADGE;
  return {
    ...IDLE,
    isRefused,
    failureCount,
    errorCode: hasBadge ? (error.code ?? "unknown") : null,
  };
};

/** How pushing each visit is going. It is not stored, so a launch starts afresh. */
export const createSyncProgress = ({ network, onChange }) => {
  const progressByVisitId = new Map();

  const get = (visitId) => progressByVisitId.get(visitId) ?? IDLE;

  const set = (visitId, progress) => {
    progressByVisitId.set(visitId, progress);
    onChange();
  };

  return {
    get,

    /** Runs `push` and records its outcome, so that one visit's failure blocks no other. */
    trackPush: async (visitId, push) => {
      set(visitId, { ...get(visitId), isSyncing: true });
      try {
        await push();
        set(visitId, IDLE);
      } catch (error) {
        // Losing the connection is no failure: the visit simply waits on this phone.
        set(
          visitId,
          network.isOnline() ? countFailure(get(visitId), error) : IDLE,
        );
      }
    },

    clearFailures: ({ exceptIds = [] } = {}) =>
      progressByVisitId.forEach(({ isSyncing, failureCount }, visitId) => {
        if (failureCount > 0 && !exceptIds.includes(visitId))
          set(visitId, { ...IDLE, isSyncing });
      }),
  };
};
