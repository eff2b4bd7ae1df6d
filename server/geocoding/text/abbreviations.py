"""Spellings of the words in US addresses. The first abbreviation of a word is the standard one."""

# fmt: off
DIRECTIONALS = {
    "north": "n", "south": "s so", "east": "e", "west": "w",
    "northeast": "ne", "northwest": "nw", "southeast": "se", "southwest": "sw",
}

STREET_TYPES = {
    "alley": "aly", "avenue": "ave av aven", "boulevard": "blvd blv boul", "circle": "cir ci circ",
    "court": "ct crt", "drive": "dr drv doctor", "expressway": "expy expwy", "extension": "ext",
    "freeway": "fwy", "highway": "hwy hgwy hiway", "lane": "ln", "parkway": "pkwy pky py",
    "place": "pl", "plaza": "plz", "road": "rd", "square": "sq", "terrace": "ter terr",
    "trail": "trl tr", "turnpike": "tpke", "way": "way wy",
    # "St" abbreviates both words, so they must compare equal.
    "street": "st str saint",
}

# The standard spelling writes these in full: few readers know "Lndg" or "Holw".
OTHER_WORDS = {
    "beach": "bch", "bend": "bnd", "bluff": "blf", "branch": "br", "bridge": "brg", "brook": "brk",
    "bypass": "byp", "canyon": "cyn", "causeway": "cswy", "center": "ctr centre", "cliff": "clf",
    "club": "clb", "common": "cmn", "commons": "cmns", "corner": "cor", "corners": "cors",
    "county": "co cnty", "cove": "cv", "creek": "crk", "crescent": "cres", "crest": "crst",
    "crossing": "xing", "crossroad": "xrd", "estate": "est", "estates": "ests", "falls": "fls",
    "field": "fld", "fields": "flds", "forest": "frst", "fork": "frk", "fort": "ft",
    "garden": "gdn", "gardens": "gdns", "glen": "gln", "green": "grn", "grove": "grv",
    "harbor": "hbr", "haven": "hvn", "heights": "hts hgts", "hill": "hl", "hills": "hls",
    "hollow": "holw", "island": "is", "junction": "jct", "junior": "jr", "knoll": "knl",
    "lake": "lk", "landing": "lndg", "manor": "mnr", "meadow": "mdw", "meadows": "mdws",
    "mill": "ml", "mount": "mt", "mountain": "mtn", "orchard": "orch", "park": "pk",
    "pines": "pnes", "point": "pt", "ridge": "rdg", "river": "riv", "route": "rte rt",
    "sainte": "ste", "shore": "shr", "shores": "shrs", "spring": "spg", "springs": "spgs",
    "stairway": "stwy", "station": "sta", "summit": "smt", "township": "twp", "trace": "trce",
    "valley": "vly", "view": "vw", "village": "vlg", "vista": "vis",
}

ORDINALS = {
    "first": 1, "second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6, "seventh": 7,
    "eighth": 8, "ninth": 9, "tenth": 10, "eleventh": 11, "twelfth": 12, "thirteenth": 13,
    "fourteenth": 14, "fifteenth": 15, "sixteenth": 16, "seventeenth": 17, "eighteenth": 18,
    "nineteenth": 19, "twentieth": 20, "thirtieth": 30, "fortieth": 40, "fiftieth": 50,
    "sixtieth": 60, "seventieth": 70, "eightieth": 80, "ninetieth": 90,
}

TENS = {
    "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50,
    "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}
# fmt: on

# Maps each alternative spelling to the form in which words are indexed and compared.
CANONICAL_WORDS = {
    abbreviation: word
    for word, abbreviations in (DIRECTIONALS | STREET_TYPES | OTHER_WORDS).items()
    for abbreviation in abbreviations.split()
} | {ordinal: str(value) for ordinal, value in ORDINALS.items()}

ACRONYMS = {
    "cr": "county road",
    "mlk": "martin luther king",
    "nyc": "new york",
    "sf": "san francisco",
    "slc": "salt lake city",
}
