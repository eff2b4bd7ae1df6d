import os

from hypothesis import HealthCheck, settings

# Multiplies the number of generated examples, for a long run.
FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))


def build_fuzz_settings(*, quick_example_count):
    """Return Hypothesis settings that generate the same examples on every run."""
    return settings(
        max_examples=quick_example_count * FUZZ_FACTOR,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
