from accounts.tests.clients import create_client


def get_field_error_codes(response):
    """Map each refused field to the code of its first error."""
    return {name: errors[0]["code"] for name, errors in response.json()["fieldErrors"].items()}


def fetch_account(access_token):
    return create_client().get("/account", headers={"Authorization": f"Bearer {access_token}"})
