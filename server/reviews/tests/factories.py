import factory

from accounts.tests.factories import AgentFactory
from core.scores import compute_score
from properties.tests.factories import PropertyFactory
from reviews.models import Concern, Review


class ReviewFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Review

    property = factory.SubFactory(PropertyFactory)
    author = factory.SubFactory(AgentFactory)
    author_role = factory.SelfAttribute("author.role")
    scores = factory.Dict({"layout": 5, "condition": 3, "light": 5, "location": 5, "value": 4})
    computed_score = factory.LazyAttribute(lambda review: compute_score(review.scores))
    body = "Bright rooms and a plan that works for daily life."


class ConcernFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Concern

    review = factory.SubFactory(ReviewFactory)
    index = factory.LazyAttribute(lambda concern: concern.review.concerns.count())
    text = "Roof looks near its end"
