from accounts.tests.clients import create_client


def post_request(buyer, target_property, **overrides):
    body = {"propertyId": target_property.id, "agentId": None, "question": "Is the price fair?"}
    return create_client(buyer).post("/requests", body | overrides)


def post_answer(agent, request, answer="Get the foundation inspected."):
    return create_client(agent).post(f"/requests/{request.id}/answer", {"answer": answer})


def post_decline(agent, request):
    return create_client(agent).post(f"/requests/{request.id}/decline")


def delete_request(request):
    return create_client(request.buyer).delete(f"/requests/{request.id}")


def get_thread(request):
    return create_client(request.buyer).get(f"/requests/{request.id}").json()


def list_inbox_ids(agent, status="open"):
    response = create_client(agent).get("/requests/received", {"status": status})
    return [request["id"] for request in response.json()["results"]]
