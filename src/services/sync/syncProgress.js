import { isRefusal } from "./syncErrors";

const FAILURE_COUNT_FOR_BADGE = 3;

// `errorCode` is set only once the failure deserves the retry badge.
const IDLE_PROGRESS = {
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
    ...IDLE_PROGRESS,
    isRefused,
    failureCount,
    errorCode: hasBadge ? (error.code ?? "unknown") : null,
  };
};

/** How pushing each visit is going. It is not stored, so a launch starts afresh. */
export const createSyncProgress = ({ network, onChange }) => {
  const progressByVisitId = new Map();

  const getProgress = (visitId) =>
    progressByVisitId.get(visitId) ?? IDLE_PROGRESS;

  const setProgress = (visitId, progress) => {
    progressByVisitId.set(visitId, progress);
    onChange();
  };

  return {
    getProgress,

    /** Runs `push` and records its outcome, so that one visit's failure blocks no other. */
    trackPush: async (visitId, push) => {
      setProgress(visitId, { ...getProgress(visitId), isSyncing: true });
      try {
        await push();
        setProgress(visitId, IDLE_PROGRESS);
      } catch (error) {
        // Losing the connection is no failure: the visit simply waits on this phone.
        setProgress(
          visitId,
          network.isOnline()
            ? countFailure(getProgress(visitId), error)
            : IDLE_PROGRESS,
        );
      }
    },

    clearFailures: ({ exceptIds = [] } = {}) =>
      progressByVisitId.forEach(({ isSyncing, failureCount }, visitId) => {
        if (failureCount > 0 && !exceptIds.includes(visitId))
          setProgress(visitId, { ...IDLE_PROGRESS, isSyncing });
      }),
  };
};
