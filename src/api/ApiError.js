/**
 * A failed request. `status` is set only when our own server refused it. Otherwise `code` is
 * "offline", "timeout" or "unexpected_response", and the request may or may not have arrived.
 */
export default class ApiError extends Error {
  constructor({ code, message, status = null, fieldErrors = {}, body = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.body = body;
  }
}
