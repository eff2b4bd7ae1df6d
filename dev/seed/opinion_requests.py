"""Fictional second opinions: Alex's requests and Dana's inbox."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.seed.accounts import get_demo_user
from dev.seed.properties import get_demo_property
from opinion_requests.models import OpinionRequest
from opinion_requests.services import answer_request, create_request

ANSWER_DELAY = timedelta(hours=19)


@dataclass(frozen=True, kw_only=True)
class DemoRequest:
    """Addressed to any available agent if `agent_name` is None, and open if `answer` is None."""

    buyer_name: str
    agent_name: str | None
    address: str
    age: timedelta
    question: str
    answer: str | None = None


DEMO_REQUESTS = [
    DemoRequest(
        buyer_name="alex",
        agent_name="dana",
        address="1428 Waller St",
        age=timedelta(days=2),
        question=(
            "Is $1.29M fair with a brick foundation? What would you check before making an offer?"
        ),
    ),
    DemoRequest(
        buyer_name="alex",
        agent_name="priya",
        address="612 Clayton St",
        age=timedelta(days=3),
        question=(
            "The downstairs bedroom isn't on the floor plan. "
            "Does it matter if it was built without a permit?"
        ),
        answer=(
            "It can. An appraiser may not count that space, so price the house as if the room "
            "were storage.\n\nAsk for the city's permit history, and have your inspector check "
            "the ceiling height and the exit window. If both pass, legalizing it is usually "
            "manageable."
        ),
    ),
    DemoRequest(
        buyer_name="jordan",
        agent_name=None,
        address="240 Central Ave #4",
        age=timedelta(days=11),
        question="The dues seem low for a building this old. Should that worry us?",
    ),
    DemoRequest(
        buyer_name="casey",
        agent_name="dana",
        address="87 Delmar St",
        age=timedelta(days=6),
        question="It has been listed for seven weeks. Is something wrong, or is it just the price?",
        answer=(
            "Mostly the price: it opened well above the last two sales on the block. "
            "Ask whether an earlier offer fell through, and read that buyer's inspection report."
        ),
    ),
    DemoRequest(
        buyer_name="riley",
        agent_name="dana",
        address="55 Downey St",
        age=timedelta(days=19),
        question="We saw knob-and-tube wiring in the garage. Is that a reason to walk away?",
        answer=(
            "Not by itself, but call an insurer first. Many want it replaced soon after closing, "
            "so get an electrician's quote and take it off your offer."
        ),
    ),
]


def seed_opinion_requests() -> None:
    for demo_request in DEMO_REQUESTS:
        create_demo_request(demo_request)


def create_demo_request(demo_request: DemoRequest) -> None:
    agent = get_demo_user(demo_request.agent_name) if demo_request.agent_name else None
    request = create_request(
        buyer=get_demo_user(demo_request.buyer_name),
        property_id=get_demo_property(demo_request.address).pk,
        agent_id=agent.pk if agent else None,
        question=demo_request.question,
    )
    created_at = timezone.now() - demo_request.age
    stored_request = OpinionRequest.objects.filter(pk=request.pk)
    if agent and demo_request.answer:
        answer_request(agent=agent.agent_profile, request_id=request.pk, answer=demo_request.answer)
        stored_request.update(answered_at=created_at + ANSWER_DELAY)
    # Backdated last, because a request older than its lifetime cannot be answered.
    stored_request.update(created_at=created_at, has_notified_recipients=True)
