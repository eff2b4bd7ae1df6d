import html
import re
from urllib.parse import urljoin, urlsplit

from tests.support.markers import find_response_markers

URL_ATTRIBUTE_PATTERN = re.compile(r'\b(?:href|src)="([^"]*)"')


def crawl_pages(client, start_path):
    """Map each path under `start_path` that links and images lead to, to its response."""
    responses = {}
    pending_paths = {start_path}
    while pending_paths:
        path = pending_paths.pop()
        responses[path] = client.get(path)
        linked_paths = _list_linked_paths(path, responses[path])
        pending_paths |= {item for item in linked_paths if item.startswith(start_path)}
        pending_paths -= responses.keys()
    return responses


def find_markers_by_path(responses):
    """Map each path of `responses` that holds a marker to its markers."""
    markers_by_path = {path: find_response_markers(item) for path, item in responses.items()}
    return {path: markers for path, markers in markers_by_path.items() if markers}


def _list_linked_paths(path, response):
    if not response["Content-Type"].startswith("text/html"):
        return []
    urls = URL_ATTRIBUTE_PATTERN.findall(response.text)
    return [urlsplit(urljoin(path, html.unescape(url))).path for url in urls]
