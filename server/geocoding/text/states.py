# fmt: off
STATE_NAMES = {
    "AK": "alaska", "AL": "alabama", "AR": "arkansas", "AS": "american samoa", "AZ": "arizona",
    "CA": "california", "CO": "colorado", "CT": "connecticut", "DC": "district of columbia",
    "DE": "delaware", "FL": "florida", "GA": "georgia", "GU": "guam", "HI": "hawaii", "IA": "iowa",
    "ID": "idaho", "IL": "illinois", "IN": "indiana", "KS": "kansas", "KY": "kentucky",
    "LA": "louisiana", "MA": "massachusetts", "MD": "maryland", "ME": "maine", "MI": "michigan",
    "MN": "minnesota", "MO": "missouri", "MP": "northern mariana islands", "MS": "mississippi",
    "MT": "montana", "NC": "north carolina", "ND": "north dakota", "NE": "nebraska",
    "NH": "new hampshire", "NJ": "new jersey", "NM": "new mexico", "NV": "nevada", "NY": "new york",
    "OH": "ohio", "OK": "oklahoma", "OR": "oregon", "PA": "pennsylvania", "PR": "puerto rico",
    "RI": "rhode island", "SC": "south carolina", "SD": "south dakota", "TN": "tennessee",
    "TX": "texas", "UT": "utah", "VA": "virginia", "VI": "virgin islands", "VT": "vermont",
    "WA": "washington", "WI": "wisconsin", "WV": "west virginia", "WY": "wyoming",
}
# fmt: on

# Maps each lowercase name and code to the code.
STATE_CODES = {
    spelling: code for code, name in STATE_NAMES.items() for spelling in (name, code.lower())
}
