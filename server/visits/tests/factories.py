from datetime import date

import factory

from accounts.tests.factories import BuyerFactory
from core.scores import compute_score
from properties.tests.factories import PropertyFactory
from visits.models import Visit


class VisitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Visit

    user = factory.SubFactory(BuyerFactory)
    property = factory.SubFactory(PropertyFactory)
    visited_on = date(2027, 1, 9)
    scores = factory.Dict({"layout": 4, "condition": 3, "light": 5, "location": None, "value": 4})
    computed_score = factory.LazyAttribute(lambda visit: compute_score(visit.scores))
    rank = factory.LazyAttribute(lambda visit: visit.user.visits.count() + 1)
