def get_reverse_label(client, lat, lng):
    item = client.get("/search/reverse", params={"lat": lat, "lng": lng}).json()["item"]
    return item and item["label"]


def test_reverse_geocoding_falls_back_from_address_to_street_to_town(import_extract, client):
    import_extract()

    assert get_reverse_label(client, 47.1411, 9.5212) == "Landstrasse 12, Vaduz"
    assert get_reverse_label(client, 47.1448, 9.5215) == "Landstrasse, Vaduz"
    assert get_reverse_label(client, 47.1200, 9.5400) == "Vaduz"
    assert get_reverse_label(client, 0, 0) is None


def test_sights_are_listed_nearest_first_without_amenities(import_extract, client):
    import_extract()

    items = client.get("/search/sights", params={"lat": 47.1385, "lng": 9.522}).json()["items"]

    assert [(item["name"], item["category"]) for item in items] == [
        ("Kunstmuseum", "MUSEUM"),
        ("Schloss Vaduz", "CASTLE"),
    ]
