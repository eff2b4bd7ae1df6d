import Badge from "../display/Badge";

const VerificationBadge = ({ isVerified }) =>
  isVerified ? (
    <Badge label="Verified agent" icon="check-circle" tone="accent" />
  ) : (
    <Badge label="Not verified yet" icon="clock" />
  );

export default VerificationBadge;
