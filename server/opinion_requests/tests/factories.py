import factory

from accounts.tests.factories import BuyerFactory
from opinion_requests.models import OpinionRequest
from properties.tests.factories import PropertyFactory


class OpinionRequestFactory(factory.django.DjangoModelFactory):
    """An open request to any available agent, or to `agent` (an AgentProfile) if it is given."""

    class Meta:
        model = OpinionRequest

    buyer = factory.SubFactory(BuyerFactory)
    property = factory.SubFactory(PropertyFactory)
    region = factory.SelfAttribute("property.region")
    agent = None
    is_direct = factory.LazyAttribute(lambda request: request.agent is not None)
    question = "Is the price fair?"
