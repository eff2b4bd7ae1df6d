import Typography from "../display/Typography";

const FieldError = ({ message }) =>
  message ? (
    <Typography role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Typography>
  ) : null;

export default FieldError;
