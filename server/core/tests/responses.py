def get_refusal(response):
    return response.status_code, response.json()["code"]


def get_field_error_codes(response):
    """Map each refused field to the code of its first error."""
    return {name: errors[0]["code"] for name, errors in response.json()["fieldErrors"].items()}
