from django.utils.crypto import salted_hmac


def compute_keyed_hash(namespace: str, value: str) -> str:
    """Hash `value` with SECRET_KEY, so that a database copy cannot be searched for it."""
    return salted_hmac(namespace, value, algorithm="sha256").hexdigest()
