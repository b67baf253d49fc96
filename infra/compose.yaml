# Put the settings in infra/.env, then: docker compose -f infra/compose.yaml up --build
name: tajhiz

services:
  server:
    build: { context: .., dockerfile: infra/Dockerfile }
    env_file: .env
    environment:
      DATABASE_URL: postgres://tajhiz@database/tajhiz
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in infra/.env}
      # The port is published on loopback only, so every caller is the host's HTTPS proxy.
      TRUST_PROXY: uniquelocal
    ports: ['127.0.0.1:4400:4400']
    volumes: ['files:/data']
    depends_on:
      database: { condition: service_healthy }
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: tajhiz
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    # PostgreSQL's own error log would otherwise quote rows.
    command: ['-c', 'log_error_verbosity=terse', '-c', 'random_page_cost=1.1']
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'tajhiz']
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  database:
  files:
