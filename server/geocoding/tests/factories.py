from geocoding.models import City, Postcode
from geocoding.services import AddressRow, add_imported_addresses
from geocoding.text.house_numbers import split_house_number
from geocoding.text.words import build_name_key, build_street_key
from geocoding.vocabulary import add_vocabulary


def build_locality(city, region, postcode, lat, lng):
    return {"city": city, "region": region, "postcode": postcode, "lat": lat, "lng": lng}


SAN_FRANCISCO = build_locality("San Francisco", "CA", "94117", 37.77, -122.447)
BURLINGTON = build_locality("Burlington", "VT", "05401", 44.476, -73.212)
SOUTH_BURLINGTON = build_locality("South Burlington", "VT", "05403", 44.467, -73.171)
CLARKSTON = build_locality("Clarkston", "UT", "84305", 41.92, -112.05)
QUEENS = build_locality("Queens", "NY", "11377", 40.744, -73.912)


def create_addresses(*lines, locality=SAN_FRANCISCO, **overrides):
    """Index street `lines` in standard spelling, as an import does."""
    rows = []
    for line in lines:
        number, _ = split_house_number(line.lower())
        name = line.removeprefix(number.text).strip()
        fields = locality | overrides
        rows.append(AddressRow(number.key, number.text, build_street_key(name), name, **fields))
    add_imported_addresses(rows=rows)


def create_city(name, region, lat, lng, population=0, postcodes=()):
    name_key = build_name_key(name)
    add_vocabulary(words={name_key})
    City.objects.create(
        name_key=name_key,
        city=name,
        region=region,
        lat=lat,
        lng=lng,
        population=population,
        postcodes=list(postcodes),
    )


def create_postcode(locality=SAN_FRANCISCO, has_street_delivery=True, **overrides):
    fields = locality | overrides
    code = fields.pop("postcode")
    Postcode.objects.create(code=code, has_street_delivery=has_street_delivery, **fields)
