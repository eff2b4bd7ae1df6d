import pytest

from dev.production.processes import run_python


def test_production_settings_pass_the_deployment_check(production_env):
    result = run_python("django check --deploy", production_env, check=False)

    assert result.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "CONTACT_EMAIL"],
)
def test_production_refuses_to_start_without_a_required_variable(production_env, name):
    incomplete_env = {key: value for key, value in production_env.items() if key != name}

    result = run_python("config.wsgi", incomplete_env, check=False)

    assert f"Set the {name} environment variable" in result.stderr
