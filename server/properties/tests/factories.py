import factory

from properties.models import Property


class PropertyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Property

    address = factory.Sequence(lambda index: f"{700 + index} Ashbury St")
    city = "San Francisco"
    region = "CA"
    postcode = "94117"
    lat = 37.7684
    lng = -122.4463
