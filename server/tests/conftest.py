pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.application",
    "tests.fixtures.chargers",
    "tests.fixtures.database",
    "tests.fixtures.real_data",
    "tests.fixtures.valhalla",
]
