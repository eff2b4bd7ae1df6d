/** A failure on the phone itself. As in an ApiError, `code` selects the user's wording. */
export default class DeviceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "DeviceError";
    this.code = code;
  }
}
