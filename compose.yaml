# The production services. docs/operations.md has the steps; .env.example lists the variables.
name: wayfill

x-server: &server
  build: server
  env_file: .env
  environment:
    DATABASE_URL: postgresql://wayfill:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@database/wayfill
    CELERY_BROKER_URL: redis://broker
    VALHALLA_URL: http://valhalla:8002
    # The API is published on loopback only, so every peer is the reverse proxy or a service here.
    FORWARDED_ALLOW_IPS: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
  volumes:
    - ./data:/data:ro
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully
    broker:
      condition: service_healthy

services:
  api:
    <<: *server
    ports:
      - 127.0.0.1:8000-8007:8000
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health/ready')
      interval: 10s
      start_period: 30s

  worker:
    <<: *server
    command: celery --app wayfill.jobs.app worker --loglevel INFO

  beat:
    <<: *server
    command: celery --app wayfill.jobs.app beat --schedule /tmp/beat-schedule --loglevel INFO

  migrate:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgis/postgis:15-3.3
    environment:
      POSTGRES_USER: wayfill
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 1gb
    restart: unless-stopped
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wayfill
      interval: 5s

  broker:
    image: redis:7
    command: redis-server --appendonly yes
    volumes:
      - broker:/data
    restart: unless-stopped
    healthcheck:
      test: redis-cli ping
      interval: 5s

  valhalla:
    build: server/valhalla
    volumes:
      - ./data:/data:ro
      - routing:/routing
    # Valhalla drains its connections for 28 s.
    stop_grace_period: 30s
    restart: unless-stopped

volumes:
  database:
  broker:
  routing:
