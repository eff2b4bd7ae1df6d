import factory

from accounts.tests.factories import BuyerFactory
from moderation.models import AuthorBlock


class AuthorBlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AuthorBlock

    blocker = factory.SubFactory(BuyerFactory)
    author = factory.SubFactory(BuyerFactory)
