export const VISIT_STATUSES = {
  to_see: { label: "To see", icon: "clock", tone: "muted" },
  visited: { label: "Visited", icon: "check", tone: "muted" },
  shortlisted: { label: "Shortlisted", icon: "heart", tone: "accent" },
  offer_made: { label: "Offer made", icon: "file-text", tone: "inverse" },
  passed: { label: "Passed", icon: "slash", tone: "muted" },
};
