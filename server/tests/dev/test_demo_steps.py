from datetime import UTC, datetime, timedelta

from sqlalchemy import text

from dev.demo.steps import PERIODIC_STEPS, STARTUP_STEPS

NOW = datetime(2027, 1, 11, 12, tzinfo=UTC)


def test_stack_restarts_after_periodic_steps_have_run(engine):
    for index, steps in enumerate((STARTUP_STEPS, PERIODIC_STEPS, STARTUP_STEPS)):
        now = NOW + timedelta(seconds=20 * index)
        for run_step in steps:
            with engine.begin() as connection:
                run_step(connection, now)

    with engine.connect() as connection:
        assert connection.scalar(text("SELECT max(updated_at) FROM fuel_prices")) == now
