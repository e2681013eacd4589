from collections.abc import Iterator
from random import Random

STEM_LIST = """
    Ahorn Amsel Anger Bach Bahnhof Berg Birken Blumen Brunnen Buchen Burg Drossel Eichen Erlen
    Eschen Falken Feld Finken Fischer Flieder Forst Frieden Garten Gerber Graben Hafen Halden Hasel
    Heide Hirsch Hof Holunder Hopfen Hügel Jäger Kapellen Kastanien Kelter Kirch Kirschen Kloster
    Korn Kreuz Kronen Lärchen Lerchen Linden Löwen Markt Möwen Mühlen Münz Nelken Obst Pappel Park
    Post Quellen Rathaus Reben Ried Rosen Salz Schiffer Schilf Schloss Schmiede Schul Schwalben
    Schwanen See Sonnen Stein Tal Tannen Tor Tulpen Turm Ufer Ulmen Wald Weber Weiden Weiher Wiesen
    Winzer Ziegel Zoll"""
SUFFIXES = ("straße", "weg", "gasse", "allee", "steig", "ring", "platz", "pfad")


def generate_street_names(random: Random, country_code: str) -> Iterator[str]:
    """Yield distinct street names for one town, the most common suffixes first."""
    stems = STEM_LIST.split()
    for suffixes in (SUFFIXES[:2], SUFFIXES[2:4], SUFFIXES[4:]):
        names = [stem + suffix for stem in stems for suffix in suffixes]
        random.shuffle(names)
        for name in names:
            yield name.replace("ß", "ss") if country_code == "CH" else name
