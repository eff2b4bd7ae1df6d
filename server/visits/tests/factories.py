from datetime import date
from uuid import uuid4

import factory
from django.utils import timezone
from PIL import Image

from accounts.tests.factories import BuyerFactory
from core.scores import compute_score
from properties.tests.factories import PropertyFactory
from visits.models import Photo, Visit
from visits.photo_files import store_photo_files


class VisitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Visit

    user = factory.SubFactory(BuyerFactory)
    property = factory.SubFactory(PropertyFactory)
    visited_on = date(2027, 1, 9)
    scores = factory.Dict({"layout": 4, "condition": 3, "light": 5, "location": None, "value": 4})
    computed_score = factory.LazyAttribute(lambda visit: compute_score(visit.scores))
    rank = factory.LazyAttribute(lambda visit: visit.user.visits.count() + 1)
    mutation_ids = factory.LazyFunction(lambda: [uuid4()])


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    visit = factory.SubFactory(VisitFactory)
    width = 640
    height = 480
    taken_at = factory.LazyFunction(timezone.now)
    storage_path = factory.LazyAttribute(
        lambda photo: store_photo_files(Image.new("RGB", (photo.width, photo.height)))
    )
