from core.renderers import CamelCaseJSONRenderer


def test_nested_keys_become_camel_case_and_values_stay():
    data = {"field_errors": [{"error_code": "max_length"}]}

    assert CamelCaseJSONRenderer().render(data) == b'{"fieldErrors":[{"errorCode":"max_length"}]}'
