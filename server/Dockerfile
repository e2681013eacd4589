# One image serves the API, the Celery worker, Celery beat, migrations and the CLI.
FROM python:3.13-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY wayfill wayfill
RUN poetry install --only-root

FROM python:3.13-slim
# The osmium wheel links against the system's Expat.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libexpat1 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 wayfill
WORKDIR /app
COPY --from=build /app /app
COPY migrations migrations
ENV PATH=/app/.venv/bin:$PATH
USER wayfill
EXPOSE 8000
CMD ["wayfill", "serve", "--host", "0.0.0.0"]
