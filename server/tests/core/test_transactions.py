import pytest
from sqlalchemy import func, insert, select

from wayfill.database import create_api_engine
from wayfill.dependencies import begin_transaction, open_connection
from wayfill.rate_limits.models import RateLimitCounter

INSERT_ROW = insert(RateLimitCounter).values(key_hash=b"k", request_count=1, expires_at=func.now())


@pytest.fixture
async def api_connection(database_url):
    api_engine = create_api_engine(database_url, pool_size=1)
    async with open_connection(api_engine) as connection:
        await connection.execute(select(1))
        yield connection
    await api_engine.dispose()


def count_rows(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(RateLimitCounter))


async def test_transaction_commits_when_its_block_ends(api_connection, engine):
    async with begin_transaction(api_connection):
        await api_connection.execute(INSERT_ROW)
        assert count_rows(engine) == 0

    assert count_rows(engine) == 1


async def test_transaction_rolls_back_on_an_exception(api_connection, engine):
    async def insert_and_fail():
        async with begin_transaction(api_connection):
            await api_connection.execute(INSERT_ROW)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await insert_and_fail()

    assert count_rows(engine) == 0


async def test_connection_autocommits_after_a_transaction(api_connection, engine):
    async with begin_transaction(api_connection):
        await api_connection.execute(select(1))
    await api_connection.execute(INSERT_ROW)

    assert count_rows(engine) == 1
