from accounts.tests.clients import create_client


def fetch_account(access_token):
    return create_client().get("/account", headers={"Authorization": f"Bearer {access_token}"})
