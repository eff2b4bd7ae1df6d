import factory

from accounts.models import AgentProfile, Role, User

PASSWORD = "correct-horse-battery"


class BuyerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    password = factory.django.Password(PASSWORD)
    role = Role.BUYER


class GuestFactory(BuyerFactory):
    email = None
    display_name = "Guest"
    password = factory.django.Password(None)
    role = Role.GUEST


class AgentProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AgentProfile

    licence_number = factory.Sequence(lambda index: f"DRE {index:08}")
    brokerage = "Bayline Realty"
    region = "CA"
    verified = True


class AgentFactory(BuyerFactory):
    """A verified agent in California. Override with `agent_profile__verified=False`."""

    role = Role.AGENT
    agent_profile = factory.RelatedFactory(AgentProfileFactory, factory_related_name="user")
