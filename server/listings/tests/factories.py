import factory

from accounts.tests.factories import AgentFactory
from listings.models import ClaimStatus, ListingClaim
from properties.tests.factories import PropertyFactory


class ListingClaimFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ListingClaim

    property = factory.SubFactory(PropertyFactory)
    agent = factory.SubFactory(AgentFactory)
    status = ClaimStatus.APPROVED
